import React, {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {IconButton} from './Button';
import {Row, Stack} from './layout';
import {MessageBox} from './MessageBox';
import {Heading, Prose} from './Text';

// The touch target reaches into the gutter, so that the icon lines up with the content.
const InfoButton = styled(IconButton)`
  margin: -6px -11px -6px 0;
`;

interface SectionProps {
  title: string;
  /** One paragraph or several, shown in place by the info button. */
  help?: string | readonly string[];
}

export function Section({title, help, children}: PropsWithChildren<SectionProps>) {
  const {t} = useTranslation();
  const [explained, setExplained] = useState(false);
  return (
    <Stack>
      <Row $spread>
        <Heading role="heading" aria-level={2}>
          {title}
        </Heading>
        {help && (
          <InfoButton
            label={t('common.about', {title})}
            icon={explained ? 'close-circle-outline' : 'information-outline'}
            tone="accent"
            aria-expanded={explained}
            onPress={() => setExplained(!explained)}
          />
        )}
      </Row>
      {help && explained && (
        <MessageBox $tone="detail">
          {[help].flat().map(paragraph => (
            <Prose key={paragraph}>{paragraph}</Prose>
          ))}
        </MessageBox>
      )}
      {children}
    </Stack>
  );
}
