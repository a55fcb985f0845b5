import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

/** A progress ring that forms a Q. `assets/logo.svg` holds the same mark. */
export function Logo({ size }: { size: number }) {
  const { primary, white } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={primary} />
      <Circle cx={48} cy={48} r={23} stroke={white} strokeOpacity={0.35} strokeWidth={10} />
      <Path d="M48 25A23 23 0 1 1 25 48M57 57L75 75" stroke={white} strokeWidth={10} strokeLinecap="round" />
    </Svg>
  );
}
