import React, {useMemo, useState} from 'react';
import {Button, Dialog, Rule, Stack} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Analysis} from '../../practice/analysis';
import {partsOf, type Piece, type PlayedPiece} from '../../practice/pieces';
import {labelKey} from '../../practice/sessions/label';
import {renamePiece, selectPieces, useAppDispatch, useAppSelector} from '../../store';
import {JoinForm} from './JoinForm';
import {NameForm} from './NameForm';
import {SplitForm} from './SplitForm';
import {usePieceNamer} from './usePieceNamer';

interface PieceDialogProps {
  sessionId: string;
  piece: Piece;
  played: PlayedPiece;
  /** Of all the session's notes. Without it nothing can be split off. */
  analysis: Analysis | null;
  onClose: () => void;
}

/** Names a piece, and leads on to joining or splitting it. */
export function PieceDialog({sessionId, piece, played, analysis, onClose}: PieceDialogProps) {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const title = usePieceNamer()(piece.id);
  const pieces = useAppSelector(selectPieces);
  const [step, setStep] = useState<'name' | 'join' | 'split'>('name');
  const [typed, setTyped] = useState(piece.name);
  const parts = useMemo(() => (analysis ? partsOf(analysis, played) : []), [analysis, played]);
  const isPlayedElsewhere = useAppSelector(({history}) =>
    history.sessions.some(
      session => session.id !== sessionId && session.pieces?.some(one => one.pieceId === piece.id),
    ),
  );
  // Something must be left of the piece.
  const canSplit = parts.length > (isPlayedElsewhere ? 0 : 1);
  const isRenamed = step === 'name' && typed !== piece.name;

  /** Every way out keeps what was typed, but Cancel. */
  function saveAnd(next: typeof step | 'close') {
    if (isRenamed) {
      dispatch(renamePiece(piece.id, typed));
    }
    return next === 'close' ? onClose() : setStep(next);
  }

  /** A name that another piece has suggests that the two are one. */
  function save() {
    const isTaken = pieces.some(
      ({id, name}) => id !== piece.id && name !== '' && labelKey(name) === labelKey(typed),
    );
    saveAnd(isRenamed && isTaken ? 'join' : 'close');
  }

  return (
    <Dialog title={title} onClose={() => saveAnd('close')}>
      {step === 'join' && <JoinForm piece={piece} onDone={onClose} />}
      {step === 'split' && <SplitForm {...{sessionId, played, parts}} onDone={onClose} />}
      {step === 'name' && (
        <>
          <NameForm
            label={t('pieces.edit.name')}
            note={t('pieces.edit.note')}
            value={typed}
            autoFocus={piece.kind === 'music' && piece.name === ''}
            onChangeText={setTyped}
            onSave={save}
            onCancel={onClose}
          />
          {(pieces.length > 1 || canSplit) && <Rule />}
          <Stack>
            {pieces.length > 1 && (
              <Button
                label={t('pieces.join.open')}
                icon="call-merge"
                onPress={() => saveAnd('join')}
              />
            )}
            {canSplit && (
              <Button
                label={t('pieces.split.open')}
                icon="call-split"
                onPress={() => saveAnd('split')}
              />
            )}
          </Stack>
        </>
      )}
    </Dialog>
  );
}
