import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { useConnection } from '../../store/connection';

/** Like React's `lazy`, but a failed load shows `whenFailed` and is tried again on reconnecting. */
export function deferred<Props extends object>(
  fetchPart: () => Promise<ComponentType<Props>>,
  whenFailed?: (props: Props) => ReactNode,
) {
  const usePart = create<{ Part?: ComponentType<Props>; hasFailed?: boolean }>(() => ({}));
  let loading: Promise<void> | undefined;

  function load(): void {
    loading ??= fetchPart().then(
      (Part) => usePart.setState({ Part }),
      () => {
        loading = undefined;
        usePart.setState({ hasFailed: true });
      },
    );
  }

  function Deferred(props: Props): ReactNode {
    const { Part, hasFailed } = usePart();
    const isOnline = useConnection((state) => state.isOnline);
    useEffect(load, [isOnline]);
    if (Part) return <Part {...props} />;
    return hasFailed ? whenFailed?.(props) : null;
  }

  return Object.assign(Deferred, { load });
}
