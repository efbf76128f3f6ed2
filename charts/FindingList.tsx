import React, {Fragment, useState} from 'react';
import {Platform, View} from 'react-native';
import styled from 'styled-components/native';
import {
  Compact,
  Detail,
  Fill,
  Icon,
  MessageBox,
  Prose,
  Rule,
  Stack,
  Strong,
  Touchable,
  type Tone,
} from '../controls';
import {findingSentences} from '../format/findings';
import {useWords} from '../format/useWords';
import type {Finding} from '../practice/findings';
import type {TimeSpan} from '../practice/pieces/piece';

// Touch targets reach into the box's gaps and padding.
const Link = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  align-self: flex-start;
  margin: -8px 0 -12px;
`;

const Opener = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  margin: -8px 0;
  padding: 6px 0;
`;

function toneOf(finding: Finding): Tone {
  if (!('cents' in finding)) {
    return 'text';
  }
  return finding.cents > 0 ? 'sharp' : 'flat';
}

/** Where in the session a finding can first be seen, if at any one moment. */
function firstSpanOf(finding: Finding): TimeSpan | undefined {
  return finding.kind === 'place' ? finding.spans[0] : undefined;
}

interface ItemProps {
  finding: Finding;
  isFirst: boolean;
  onShow?: (span: TimeSpan) => void;
}

function Item({finding, isFirst, onShow}: ItemProps) {
  const words = useWords();
  const {t} = words;
  const [isOpen, setIsOpen] = useState(false);
  const {subject, observation, advice} = findingSentences(finding, words);
  const subjectAt = observation.indexOf(subject);
  const span = firstSpanOf(finding);
  const [Sentence, Subject] = isFirst ? [Prose, Strong] : [Detail, Detail];
  // A browser allows no label on plain text.
  const spoken =
    Platform.OS === 'web'
      ? undefined
      : findingSentences(finding, words, words.spokenNote).observation;
  const sentence = (
    <Sentence $tone="text" aria-label={spoken}>
      {observation.slice(0, subjectAt)}
      <Subject $tone={toneOf(finding)}>{subject}</Subject>
      {observation.slice(subjectAt + subject.length)}
    </Sentence>
  );
  return (
    <Stack $gap={2} testID="finding">
      {isFirst ? (
        sentence
      ) : (
        <Opener aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
          <Fill>{sentence}</Fill>
          <Icon glyph={isOpen ? 'chevron-up' : 'chevron-down'} sizeDp={20} tone="accent" />
        </Opener>
      )}
      {(isFirst || isOpen) && (
        <View>
          <Detail>{advice}</Detail>
          {onShow && span && (
            <Link
              aria-label={t('charts.showAt', {time: words.clock(span.fromMs)})}
              onPress={() => onShow(span)}
            >
              <Compact $tone="accent">{t('charts.show')}</Compact>
              <Icon glyph="chevron-right" sizeDp={20} tone="accent" />
            </Link>
          )}
        </View>
      )}
    </Stack>
  );
}

interface FindingListProps extends Pick<ItemProps, 'onShow'> {
  findings: readonly Finding[];
}

/** Findings in a bordered box. The first comes with its remedy, and the others open at a tap. */
export function FindingList({findings, ...shared}: FindingListProps) {
  return (
    <MessageBox>
      {findings.map((finding, index) => (
        <Fragment key={index}>
          {index > 0 && <Rule />}
          <Item finding={finding} isFirst={index === 0} {...shared} />
        </Fragment>
      ))}
    </MessageBox>
  );
}
