import React from 'react';
import styled from 'styled-components/native';
import {Detail, IconButton, Row, Strong} from '../../controls';
import {Outline} from '../../controls/Button';
import {useWords} from '../../format/useWords';
import type {SeriesPoint} from '../../practice/trends/series';

const Opener = styled(Outline)`
  flex: 1;
  flex-direction: column;
  gap: 0px;
  padding: 6px 4px;
`;

// The arrows' touch targets reach into the gutters, which leaves the session more room.
const Line = styled(Row)`
  margin: 0 -12px;
`;

interface SessionStepperProps {
  points: SeriesPoint[];
  index: number;
  valueText: string;
  onChoose: (index: number) => void;
  onOpen: (sessionId: string) => void;
}

/** The session under the crosshair: a way to its Summary, and to neighbours too close to tap. */
export function SessionStepper({points, index, valueText, onChoose, onOpen}: SessionStepperProps) {
  const {t, moment, number} = useWords();
  const {session, count} = points[index];
  const facts = {
    label: session.label || t('common.noLabel'),
    date: moment(session),
    value: valueText,
    count,
    shown: number(count),
  };
  return (
    <Line $gap={0} aria-live="polite">
      <IconButton
        repeats
        label={t('trends.point.earlier')}
        icon="chevron-left"
        disabled={index === 0}
        onPress={() => onChoose(index - 1)}
      />
      <Opener aria-label={t('trends.point.open', facts)} onPress={() => onOpen(session.id)}>
        <Strong $centred>{session.label ? t('trends.point.title', facts) : valueText}</Strong>
        <Detail $centred>{facts.date}</Detail>
        <Detail $centred $tone="accent">
          {t('trends.point.detail', facts)}
        </Detail>
      </Opener>
      <IconButton
        repeats
        label={t('trends.point.later')}
        icon="chevron-right"
        disabled={index === points.length - 1}
        onPress={() => onChoose(index + 1)}
      />
    </Line>
  );
}
