import { create } from 'zustand';

export const useSandboxControls = create(() => ({ isOpen: false }));
