import React from 'react';
import {Platform, View} from 'react-native';
import styled from 'styled-components/native';
import {
  Compact,
  Detail,
  Icon,
  MessageBox,
  Prose,
  Stack,
  Strong,
  Touchable,
  type Tone,
} from '../controls';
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
  const {subject: name, observation, advice} = findingSentences(finding, words);
  const isNewAdvice = !before || findingSentences(before, words).advice !== advice;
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

const Link = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  align-self: flex-start;
  margin: -8px 0;
`;

function ShowMe({finding, onShow}: {finding: Finding; onShow: (atMs: number) => void}) {
  const {t, clock} = useWords();
  const [atMs] = 'atMs' in finding ? finding.atMs : [];
  return (
    atMs !== undefined && (
      <Link aria-label={t('charts.showAt', {time: clock(atMs)})} onPress={() => onShow(atMs)}>
        <Compact $tone="accent">{t('charts.show')}</Compact>
        <Icon glyph="chevron-right" sizeDp={20} tone="accent" />
      </Link>
    )
  );
}

interface FindingListProps {
  findings: readonly Finding[];
  /** Leads to a moment of the session. */
  onShow?: (atMs: number) => void;
}

/** Findings in a bordered box, each with what to do about it. */
export function FindingList({findings, onShow}: FindingListProps) {
  return (
    <MessageBox>
      <Stack $gap={12}>
        {findings.map((finding, index) => (
          <View key={index}>
            <FindingLines finding={finding} before={findings[index - 1]} />
            {onShow && <ShowMe finding={finding} onShow={onShow} />}
          </View>
        ))}
      </Stack>
    </MessageBox>
  );
}
