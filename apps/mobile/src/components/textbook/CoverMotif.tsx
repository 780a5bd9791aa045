import { Circle, G, Path, Rect } from 'react-native-svg';

interface MotifProps {
  /** The colour of the cover. The motif inherits its own `fill` and `stroke`. */
  coverColor: string;
}

const WAVE_ROWS = [
  { y: 66, centers: [10, 34, 58] },
  { y: 73, centers: [-2, 22, 46, 70] },
  { y: 80, centers: [10, 34, 58] },
];
const WAVE_RADII = [12, 8, 4];
const PETAL_ANGLES = [0, 72, 144, 216, 288];
const BLOSSOM_TRANSFORMS = ['translate(43 63) rotate(14)', 'translate(19 51) scale(0.42)'];
const BAR_HEIGHTS = [9, 15, 21, 27, 33];

function WaveMotif({ coverColor }: MotifProps) {
  return WAVE_ROWS.flatMap(({ y, centers }) =>
    centers.flatMap((x) =>
      WAVE_RADII.map((radius) => (
        <Circle
          key={`${x},${y},${radius}`}
          cx={x}
          cy={y}
          r={radius}
          fill={coverColor}
          strokeWidth={1.4}
        />
      )),
    ),
  );
}

function BlossomMotif({ coverColor }: MotifProps) {
  return BLOSSOM_TRANSFORMS.map((transform) => (
    <G key={transform} transform={transform}>
      {PETAL_ANGLES.map((angle) => (
        <Path
          key={angle}
          transform={`rotate(${angle})`}
          d="M0 0C-8-6-7-14-3-18L0-15L3-18C7-14 8-6 0 0z"
        />
      ))}
      <Circle r={2.5} fill={coverColor} />
    </G>
  ));
}

function MountainMotif({ coverColor }: MotifProps) {
  return (
    <>
      <Circle cx={50} cy={49} r={5} />
      <Path d="M2 80C16 72 23 62 28 51h9C42 62 50 72 64 80z" />
      <Path d="M22 61l6 4 4.5-4 4.5 4 6-4" fill="none" stroke={coverColor} strokeWidth={1.6} />
    </>
  );
}

function LevelMotif() {
  return BAR_HEIGHTS.map((height, index) => (
    <Rect key={height} x={12 + index * 9} y={80 - height} width={7} height={height + 2} rx={2} />
  ));
}

/** The illustration of a series, in the 60 × 80 view box of `VolumeCover`. */
export function CoverMotif({ seriesId, ...motifProps }: MotifProps & { seriesId: string }) {
  switch (seriesId) {
    case 'biaori':
      return <WaveMotif {...motifProps} />;
    case 'minna':
      return <BlossomMotif {...motifProps} />;
    case 'jlpt':
      return <LevelMotif />;
    default:
      return <MountainMotif {...motifProps} />;
  }
}
