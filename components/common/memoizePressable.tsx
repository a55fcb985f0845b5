import { memo, type ComponentType, type ReactElement } from 'react';

import { useStableCallback } from '@/hooks/useStableCallback';

/** `memo` for a control whose callers pass a new `onPress` in each render. `onPress` gets no event. */
export function memoizePressable<Props extends { onPress: () => void }>(
  Control: (props: Props) => ReactElement,
): ComponentType<Props> {
  const MemoizedControl = memo(Control) as ComponentType<Props>;
  return function StablePressable(props: Props) {
    const onPress = useStableCallback(() => props.onPress());
    return <MemoizedControl {...props} onPress={onPress} />;
  };
}
