import React from 'react';
import {Platform} from 'react-native';
import {Detail, MessageBox, Prose, Stack, Strong, type Tone} from '../controls';
import {findingSentences} from '../format/findings';
import {useWords} from '../format/useWords';
import type {Finding} from '../practice/findings';

function toneOf(finding: Finding): Tone {
  if (!('cents' in finding)) {
    return 'text';
  }
  return finding.cents > 0 ? 'sharp' : 'flat';
}

function FindingLines({finding, before}: {finding: Finding; before?: Finding}) {
  const words = useWords();
  const {observation, advice} = findingSentences(finding, words);
  const isNewAdvice = !before || findingSentences(before, words).advice !== advice;
  const name = 'midi' in finding ? words.bothSpellings(finding.midi) : '';
  const nameAt = observation.indexOf(name);
  // A browser allows no label on plain text.
  const spoken =
    Platform.OS === 'web'
      ? undefined
      : `${findingSentences(finding, words, words.spokenNote).observation} ${advice}`;
  return (
    <Stack $gap={2} accessible aria-label={spoken} testID="finding">
      <Prose>
        {observation.slice(0, nameAt)}
        <Strong $tone={toneOf(finding)}>{name}</Strong>
        {observation.slice(nameAt + name.length)}
      </Prose>
      {isNewAdvice && <Detail>{advice}</Detail>}
    </Stack>
  );
}

/** Findings in a bordered box, each with what to do about it. */
export function FindingList({findings}: {findings: readonly Finding[]}) {
  return (
    <MessageBox>
      <Stack $gap={12}>
        {findings.map((finding, index) => (
          <FindingLines key={index} finding={finding} before={findings[index - 1]} />
        ))}
      </Stack>
    </MessageBox>
  );
}
