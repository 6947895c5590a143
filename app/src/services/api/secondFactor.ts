import type { SecondFactor } from '@wealth/domain/api/fields';
import { useSecondFactorPrompt, type Confirmation } from '../../store/secondFactor';
import { asFailure } from './failure';

/** Opens the confirming sheet and sends with each factor given. Undefined if the user backs out. */
export function withSecondFactor<Reply>(
  confirmation: Confirmation | undefined,
  send: (factor: SecondFactor) => Promise<Reply>,
): Promise<Reply | undefined> {
  return new Promise<Reply | undefined>((resolve, reject) => {
    async function attempt(factor: SecondFactor): Promise<string | undefined> {
      try {
        resolve(await send(factor));
      } catch (error) {
        const { field, status, message } = asFailure(error);
        if (field?.startsWith('secondFactor') || status === 429) return message;
        reject(error);
      }
      return undefined;
    }
    const cancel = (): void => resolve(undefined);
    useSecondFactorPrompt.setState({ isOpen: true, prompt: { ...confirmation, attempt, cancel } });
  }).finally(() => useSecondFactorPrompt.setState({ isOpen: false }));
}
