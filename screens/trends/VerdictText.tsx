import React from 'react';
import styled from 'styled-components/native';
import {Detail, Heading, Prose, Row, Stack, Strong} from '../../controls';
import {trendVerdictInWords} from '../../format/trends';
import {useWords} from '../../format/useWords';
import type {LocalDay} from '../../practice/calendar/localDay';
import {staleSince} from '../../practice/trends';
import type {SubjectVerdict} from '../../practice/trends/subjectVerdict';

const GOOD_NEWS: SubjectVerdict['kind'][] = [
  'improving',
  'improved',
  'recovered',
  'fixed',
  'better',
];

const Average = styled(Row)`
  row-gap: 0px;
`;

interface VerdictTextProps {
  verdict: SubjectVerdict;
  today: LocalDay;
  caveat?: string | null;
  /** For the verdict of one note, finger or leap. */
  small?: boolean;
}

export function VerdictText({verdict, today, caveat, small}: VerdictTextProps) {
  const {title, piece, averages, remark} = trendVerdictInWords(verdict, today, useWords());
  const Name = small ? Strong : Heading;
  // Amber and blue mean sharp and flat, so only good news has a colour, and only while it is news.
  const isGreen = GOOD_NEWS.includes(verdict.kind) && staleSince(verdict, today) === null;
  return (
    <Stack accessible $gap={2}>
      <Name $tone={isGreen ? 'inTune' : 'text'}>{title}</Name>
      {piece && <Detail>{piece}</Detail>}
      {averages.map(({days, figure}) => (
        <Average key={days} $spread $wrap>
          <Prose>{figure}</Prose>
          <Detail>{days}</Detail>
        </Average>
      ))}
      {remark && <Detail $tone="text">{remark}</Detail>}
      {caveat && <Detail>{caveat}</Detail>}
    </Stack>
  );
}
