import { createContext } from 'react';
import { create } from 'zustand';

export const InSheetContext = createContext(false);

/** The open sheets' ids, the topmost last. What lies under it is out of reach. */
export const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));
