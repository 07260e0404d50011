import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '@/contexts/theme';

const COLUMN_X_POSITIONS = [72, 91, 110, 129, 148];
const ROW_Y_POSITIONS = [84, 103, 122];

const PATHS = {
  header: 'M54 67V51a12 12 0 0 1 12-12h88a12 12 0 0 1 12 12v16Z',
  binderRings: 'M82 31v17M138 31v17',
  checkMark: 'M86.5 103l3.2 3.4 5.8-6.4',
  bell: 'M0-22C11-22 17-14 17-4C17 5 19 9 23 13Q26 18 20 18H-20Q-26 18-23 13C-19 9-17 5-17-4C-17-14-11-22 0-22Z',
  soundWaves: 'M21-21q6 7 6 16M28-27q8 9 8 21',
};

export function CalendarScene(): ReactElement {
  const colors = useColors();

  return (
    <>
      <Rect
        x={55}
        y={40}
        width={110}
        height={100}
        rx={11}
        fill={colors.background}
        stroke={colors.border}
        strokeWidth={2}
      />
      <Path d={PATHS.header} fill={colors.primary} />
      <Path d={PATHS.binderRings} fill="none" stroke={colors.accent} strokeWidth={7} />
      {ROW_Y_POSITIONS.map((y) => (
        <G key={y} fill={colors.border}>
          {COLUMN_X_POSITIONS.map((x) => (
            <Circle key={x} cx={x} cy={y} r={3.5} />
          ))}
        </G>
      ))}
      <Circle cx={91} cy={103} r={10} fill={colors.appointment} />
      <Path d={PATHS.checkMark} fill="none" stroke={colors.background} strokeWidth={2.5} />
      <G transform="translate(166 124) rotate(12)">
        <Circle r={34} fill={colors.surface} />
        <Circle cy={19} r={6.5} fill={colors.primary} />
        <Circle cy={-23} r={4} fill={colors.reminder} />
        <Path d={PATHS.bell} fill={colors.reminder} />
        <Path d={PATHS.soundWaves} fill="none" stroke={colors.accent} strokeWidth={2.5} />
      </G>
    </>
  );
}
