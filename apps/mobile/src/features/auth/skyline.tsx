import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../ui/index.ts';

const FAR_TOWERS =
  'M0 232V176h18v-22h20v40h62v-62l20-12v76h14v-50h18v86zM196 232V140h16v-14h12v60h16v-30h20v34h44v-44h22v26h24v60z';
const SAIL = 'M46 232V104h3v14c30 20 42 66 32 114z';
const SPIRE = 'M156 232v-44h5v-40h5v-38h4V74h3l2-48 2 48h3v48h4v40h5v36h5v34z';
const FRAME = 'M248 232V128h50v104h-8v-95h-34v95z';
const CAR =
  'M84 252v-13q0-7 8-9l14-3 13-14q3-3 8-3h34q5 0 8 3l15 14 19 4q8 2 8 9v12q0 4-4 4H88q-4 0-4-4z';
const WINDOWS = 'M115 227l10-11h17v11zM147 227v-11h16l11 11z';

/** A car at the kerb under the city's towers. */
export function Skyline() {
  const { hero, onHero, sign, ink } = useColors();
  return (
    <View
      aria-hidden
      style={{
        aspectRatio: 350 / 300,
        borderRadius: 28,
        overflow: 'hidden',
        backgroundColor: hero,
      }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 350 300">
        <Circle cx={272} cy={72} r={26} fill={sign} />
        <Path d={FAR_TOWERS} fill={onHero} opacity={0.1} />
        <Path d={[SAIL, SPIRE, FRAME].join('')} fill={onHero} opacity={0.32} />
        <Rect y={232} width={350} height={68} fill={ink} opacity={0.45} />
        <Path
          d="M6 283h344"
          stroke={onHero}
          strokeWidth={3}
          strokeDasharray="22 18"
          strokeLinecap="round"
          opacity={0.5}
        />
        <Path d={CAR} fill={onHero} />
        <Path d={WINDOWS} fill={hero} />
        {[112, 184].map((x) => (
          <Circle key={x} cx={x} cy={256} r={8} fill={onHero} stroke={ink} strokeWidth={7} />
        ))}
        <Rect x={230} y={200} width={4} height={58} rx={2} fill={onHero} />
        <Rect x={215} y={170} width={34} height={34} rx={9} fill={sign} />
        <Path
          d="M227 196v-18h7a5.500 5.500 0 0 1 0 11h-7"
          fill="none"
          stroke={ink}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
