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
import type {WeakPlace} from '../practice/places';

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

interface ItemProps {
  finding: Finding;
  isFirst: boolean;
  pieceNameOf?: (pieceId: string) => string;
  onShow?: (place: WeakPlace) => void;
}

function Item({finding, isFirst, pieceNameOf, onShow}: ItemProps) {
  const words = useWords();
  const {t} = words;
  const [isOpen, setIsOpen] = useState(false);
  const {subject, observation, advice} = findingSentences(
    finding,
    words,
    words.bothSpellings,
    pieceNameOf,
  );
  const subjectAt = observation.indexOf(subject);
  const [Sentence, Subject] = isFirst ? [Prose, Strong] : [Detail, Detail];
  // A browser allows no label on plain text.
  const spoken =
    Platform.OS === 'web'
      ? undefined
      : findingSentences(finding, words, words.spokenNote, pieceNameOf).observation;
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
          {onShow &&
            finding.kind === 'place' &&
            (finding.sessionId || finding.spans.length > 0) && (
              <Link aria-label={`${t('charts.show')}: ${subject}`} onPress={() => onShow(finding)}>
                <Compact $tone="accent">{t('charts.show')}</Compact>
                <Icon glyph="chevron-right" sizeDp={20} tone="accent" />
              </Link>
            )}
        </View>
      )}
    </Stack>
  );
}

interface FindingListProps extends Pick<ItemProps, 'onShow' | 'pieceNameOf'> {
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
