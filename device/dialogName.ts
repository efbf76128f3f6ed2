import type {HostInstance} from 'react-native';

/** A phone's modal window has no name of its own: screen readers start at its heading. */
export function nameDialogAround(_content: HostInstance | null, _name: string): void {}
