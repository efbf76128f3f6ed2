import React from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {Opening} from '../../charts/Opening';
import {Body, Detail, Icon, Row, ThinBar, Touchable, type Glyph} from '../../controls';
import {useHasLargeText} from '../history/useHasLargeText';

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 6px 0;
`;

const Words = styled.View`
  flex: 1;
`;

const Value = styled(Body)`
  flex-shrink: 0;
`;

interface PieceRowProps {
  name: string;
  opening: readonly number[];
  /** Under the name: "12 min". */
  detail: string;
  /** After the detail: "last time 61 %". */
  remark?: string;
  /** Then the remark is green. */
  isGoodNews?: boolean;
  /** At the end of the name's line: "66 %". */
  figure: string;
  /** From 0 to 1: how much of the bar is green. */
  inTuneShare: number;
  /** After the name, to show what a tap does. */
  glyph?: Glyph;
  onPress: () => void;
}

export function PieceRow(props: PieceRowProps) {
  const {name, opening, detail, remark, isGoodNews, figure, inTuneShare, glyph, onPress} = props;
  const hasLargeText = useHasLargeText();
  return (
    <Line testID="piece-row" onPress={onPress}>
      <View>
        <Opening midis={opening} />
      </View>
      <Words>
        <Row $spread $wrap={hasLargeText}>
          <Body numberOfLines={3}>
            {name}
            {glyph && '\u00a0'}
            {glyph && <Icon glyph={glyph} sizeDp={18} tone="accent" />}
          </Body>
          <Value>{figure}</Value>
        </Row>
        <Detail>
          {detail}
          {remark && ' · '}
          {remark && <Detail $tone={isGoodNews ? 'inTune' : 'detail'}>{remark}</Detail>}
        </Detail>
        <ThinBar share={inTuneShare} tone="inTune" />
      </Words>
    </Line>
  );
}
