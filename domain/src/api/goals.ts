import { z } from 'zod';
import { defineCalls } from './call';
import {
  cashInput,
  currency,
  dayInput,
  decimal,
  done,
  id,
  idParams,
  listOf,
  textInput,
} from './fields';
import {
  allocationInput,
  goal,
  GOAL_CATEGORIES,
  payoutMode,
  portfolio,
  portfolioType,
} from './portfolios';

export const goalFields = z.object({
  name: textInput(40),
  category: z.enum(GOAL_CATEGORIES, 'Choose a category.'),
  targetAmount: cashInput('1'),
  targetDate: dayInput,
  monthlyContribution: cashInput('0'),
  glidePath: z.boolean().optional(),
});

export const newGoal = goalFields.extend({
  type: portfolioType,
  currency: currency.optional().meta({ description: "The region's (the default) or USD." }),
  allocation: allocationInput
    .optional()
    .meta({ description: "Core and Custom. Core defaults to the risk band's weights." }),
  themes: z.array(textInput(40), 'Choose at least one theme.').max(50).optional(),
  payoutMode: payoutMode.nullish(),
  payoutBankId: id.nullish(),
});
export type NewGoal = z.output<typeof newGoal>;

const goalWithPortfolio = z.object({ goal, portfolio });
export type GoalWithPortfolio = z.output<typeof goalWithPortfolio>;

const goalSummary = goalWithPortfolio.extend({
  value: decimal.nullable(),
  incomeWaiting: decimal,
});
export type GoalSummary = z.output<typeof goalSummary>;

export const goalCalls = defineCalls({
  createGoal: {
    method: 'POST',
    path: '/goals',
    summary: 'Create a goal with its portfolio',
    access: 'investor',
    body: newGoal,
    reply: goalWithPortfolio,
    idempotencyKey: 'optional',
  },
  listGoals: {
    method: 'GET',
    path: '/goals',
    summary: 'Every goal with its value, oldest first; closed ones too, until they are deleted',
    access: 'investor',
    reply: listOf(goalSummary),
  },
  updateGoal: {
    method: 'PATCH',
    path: '/goals/:id',
    summary: 'Edit a goal',
    access: 'investor',
    params: idParams,
    body: goalFields.partial(),
    reply: goalWithPortfolio,
  },
  deleteGoal: {
    method: 'DELETE',
    path: '/goals/:id',
    summary: 'Delete a goal whose value is zero',
    access: 'investor',
    params: idParams,
    reply: done,
  },
});
