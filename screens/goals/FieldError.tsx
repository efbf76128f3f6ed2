import React from 'react';
import {Detail} from '../../controls';
import {useAnnouncement} from '../shell/announce';

export function FieldError({message}: {message?: string}) {
  useAnnouncement(message);
  return message ? (
    <Detail role="alert" $tone="danger">
      {message}
    </Detail>
  ) : null;
}
