import 'styled-components/native';
import type {Theme} from './colours';

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}
