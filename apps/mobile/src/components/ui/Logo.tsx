import Svg, { Path } from 'react-native-svg';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" style={{ position: 'relative' }}>
      <Path d="M47 88C22 84 10 66 10 40V20c24 2 37 16 37 40z" fill="#FBBF24" />
      <Path d="M53 88c25-4 37-22 37-48V12C66 14 53 30 53 56z" fill="#2A9D8F" />
      <Path
        d="M22 42l15 12M22 57l15 12M78 36L63 50M78 52L63 66"
        stroke="#FFFFFF"
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
