import styled from 'styled-components/native';
import type {Tone} from './Text';

/** The bordered box for findings, verdicts, help and banners. */
export const MessageBox = styled.View<{$tone?: Tone}>`
  gap: 8px;
  padding: 12px;
  border-width: 1px;
  border-radius: 4px;
  border-color: ${({theme, $tone = 'accent'}) => theme[$tone]};
`;
