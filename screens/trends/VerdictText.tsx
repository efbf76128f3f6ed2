import React from 'react';
import {Heading, Prose, Stack, Strong} from '../../controls';
import {verdictInWords} from '../../format/trends';
import {useWords} from '../../format/useWords';
import type {LocalDay} from '../../practice/calendar/localDay';
import type {SubjectVerdict} from '../../practice/trends/subjectVerdict';
import {staleSince} from '../../practice/trends/verdict';

const GOOD_NEWS: SubjectVerdict['kind'][] = [
  'improving',
  'improved',
  'recovered',
  'fixed',
  'better',
];

interface VerdictTextProps {
  verdict: SubjectVerdict;
  today: LocalDay;
  /** For the verdict of one note, finger or leap. */
  small?: boolean;
}

export function VerdictText({verdict, today, small}: VerdictTextProps) {
  const {title, sentence} = verdictInWords(verdict, today, useWords());
  const Name = small ? Strong : Heading;
  // Amber and blue mean sharp and flat, so only good news has a colour, and only while it is news.
  const isGreen = GOOD_NEWS.includes(verdict.kind) && staleSince(verdict.series, today) === null;
  return (
    <Stack accessible $gap={2}>
      <Name $tone={isGreen ? 'inTune' : 'text'}>{title}</Name>
      <Prose>{sentence}</Prose>
    </Stack>
  );
}
