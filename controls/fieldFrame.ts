import {css} from 'styled-components/native';
import {TOUCH_DP} from '../theme';

/** The box that text fields and dropdowns share. */
export const fieldFrame = css`
  min-height: ${TOUCH_DP}px;
  padding: 4px 12px;
  border-width: 1px;
  border-radius: 4px;
  border-color: ${({theme}) => theme.line};
  background-color: ${({theme}) => theme.page};
`;
