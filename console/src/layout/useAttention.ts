import { useRead } from '../api/hooks';

/** Not read on a timer, which would keep an unattended session from ending. */
export function useAttention() {
  return useRead('listAttention', {});
}
