/** A piano is believed after 150 ms of it, and forgotten in about 8 s. */
const PIANO_RATE = 0.08;
const PIANO_FORGETTING = 0.9985;

/** Talk and playing are forgotten in about 3 s. */
const TALK_FORGETTING = 0.996;

/** One sound, however long, shifts the belief by no more than this share. */
const MOST_SHIFT = 0.6;
const SHIFT_PER_HOP = 0.04;

export type Company = ReturnType<typeof createCompany>;

/** What has lately been heard in the room. A sound that could be either is judged by its company. */
export function createCompany() {
  const company = {
    /** From 0, to 1 while a piano is playing. */
    piano: 0,
    /** From −1 amid playing, to 1 amid talk. */
    talk: 0,

    /** Call it every hop. */
    pass(isPianoHeard: boolean) {
      company.piano *= PIANO_FORGETTING;
      company.piano += isPianoHeard ? PIANO_RATE * (1 - company.piano) : 0;
      company.talk *= TALK_FORGETTING;
    },

    /** A finished sound, `hops` long, was clearly talk (1) or clearly playing (−1). */
    lean(towards: 1 | -1, hops: number) {
      company.talk += Math.min(MOST_SHIFT, SHIFT_PER_HOP * hops) * (towards - company.talk);
    },
  };
  return company;
}
