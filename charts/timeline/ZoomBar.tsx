import React from 'react';
import styled from 'styled-components/native';
import {Fill, IconButton, Row, useWidth} from '../../controls';
import {useWords} from '../../format/useWords';
import {TOUCH_DP} from '../../theme';
import {Scrubber} from '../time/Scrubber';
import {canZoomIn, spanOf, viewAt, type View} from './view';

const ZOOM_STEP = 3;
const LEAST_THUMB_DP = 8;

const Line = styled(Row)`
  margin: 0 -11px;
`;

const Target = styled.View`
  height: ${TOUCH_DP}px;
  justify-content: center;
`;

const Track = styled.View`
  height: 8px;
  flex-direction: row;
  border-radius: 4px;
  background-color: ${({theme}) => theme.line};
`;

const Thumb = styled.View`
  min-width: ${LEAST_THUMB_DP}px;
  border-radius: 4px;
  background-color: ${({theme}) => theme.accent};
`;

interface ZoomBarProps {
  view: View;
  endMs: number;
  onZoom: (factor: number) => void;
  onMove: (view: View) => void;
}

/** Where the view lies in the whole session. Dragging moves it. */
export function ZoomBar({view, endMs, onZoom, onMove}: ZoomBarProps) {
  const {t, clock} = useWords();
  const {widthDp, onLayout} = useWidth();
  const spanMs = spanOf(view);
  const nextMs = view.toMs < endMs - 1 ? view.toMs : 0;
  return (
    <Line $gap={4}>
      <IconButton
        repeats
        label={t('charts.timeline.zoomOut')}
        icon="magnify-minus-outline"
        disabled={spanMs >= endMs}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <Fill testID="timeline-view">
        <Scrubber
          label={t('charts.timeline.view', {from: clock(view.fromMs), to: clock(view.toMs)})}
          onLayout={onLayout}
          onPoint={acrossDp =>
            widthDp > 0 && onMove(viewAt((endMs * acrossDp) / widthDp, 0.5, spanMs, endMs))
          }
          onPress={() => onMove(viewAt(nextMs, 0, spanMs, endMs))}
        >
          <Target>
            <Track>
              <Fill style={{flex: view.fromMs / endMs}} />
              <Thumb style={{flex: spanMs / endMs}} />
              <Fill style={{flex: Math.max(0, 1 - view.toMs / endMs)}} />
            </Track>
          </Target>
        </Scrubber>
      </Fill>
      <IconButton
        repeats
        label={t('charts.timeline.zoomIn')}
        icon="magnify-plus-outline"
        disabled={!canZoomIn(view)}
        onPress={() => onZoom(ZOOM_STEP)}
      />
    </Line>
  );
}
