import React from 'react';
import {useWords} from '../../format/useWords';
import {acceptKey, retuneRunning, useAppDispatch} from '../../store';
import {useTextScale} from '../../theme';
import {rowsOf, type Box} from './box';
import type {Offer, RestNews} from './coach';
import {Message} from './Message';
import {wordOffer} from './restWording';
import {TryPanel} from './TryPanel';

const MESSAGE_DP = 132;
const OFFER_UNDER_TRY = {leastDp: 84, share: 0.36};
const GAP_SHARE = 0.035;

function OfferMessage({box, offer}: {box: Box; offer: Offer}) {
  const dispatch = useAppDispatch();
  const {text, label} = wordOffer(offer, useWords());
  function onPress() {
    if (offer.kind === 'key') {
      dispatch(acceptKey(offer.key));
    } else if ('a4Hz' in offer) {
      dispatch(retuneRunning(offer.a4Hz));
    }
  }
  return (
    <Message
      testID="live-offer"
      box={box}
      text={text}
      action={label ? {label, onPress} : undefined}
    />
  );
}

interface RestPanelProps {
  box: Box;
  /** Why the session paused by itself. It comes before any news. */
  banner: string | null;
  news: RestNews | null;
}

/** What stands in the note's place while nothing is played. */
export function RestPanel({box, banner, news}: RestPanelProps) {
  const height = Math.min(box.height, MESSAGE_DP * useTextScale());
  const middle = {...box, top: box.top + (box.height - height) / 2, height};
  if (banner !== null) {
    return <Message box={middle} text={banner} />;
  }
  const {lastTry, offer} = news ?? {};
  if (!lastTry) {
    return offer && <OfferMessage box={middle} offer={offer} />;
  }
  if (!offer) {
    return <TryPanel box={box} result={lastTry} />;
  }
  const offerDp = Math.max(OFFER_UNDER_TRY.leastDp, OFFER_UNDER_TRY.share * box.height);
  const gapDp = GAP_SHARE * box.height;
  const [upper, lower] = rowsOf(box, [box.height - offerDp - gapDp, offerDp], gapDp);
  return (
    <>
      <TryPanel box={upper} result={lastTry} />
      <OfferMessage box={lower} offer={offer} />
    </>
  );
}
