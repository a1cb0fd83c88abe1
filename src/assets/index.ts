import clayBall from './artwork/clay-ball.webp';
import clayOverhead from './artwork/clay-overhead.webp';
import clayRacket from './artwork/clay-racket.webp';
import clayStadium from './artwork/clay-stadium.webp';
import grassBall from './artwork/grass-ball.webp';
import grassOverhead from './artwork/grass-overhead.webp';
import grassRacket from './artwork/grass-racket.webp';
import grassStadium from './artwork/grass-stadium.webp';
import hardBall from './artwork/hard-ball.webp';
import hardOverhead from './artwork/hard-overhead.webp';
import hardRacket from './artwork/hard-racket.webp';
import hardStadium from './artwork/hard-stadium.webp';
import indoorBall from './artwork/indoor-ball.webp';
import indoorOverhead from './artwork/indoor-overhead.webp';
import indoorRacket from './artwork/indoor-racket.webp';
import indoorStadium from './artwork/indoor-stadium.webp';

/** Illustrations by court surface and subject. */
export const artwork = {
  clay: {
    ball: clayBall,
    overhead: clayOverhead,
    racket: clayRacket,
    stadium: clayStadium,
  },
  grass: {
    ball: grassBall,
    overhead: grassOverhead,
    racket: grassRacket,
    stadium: grassStadium,
  },
  hard: {
    ball: hardBall,
    overhead: hardOverhead,
    racket: hardRacket,
    stadium: hardStadium,
  },
  indoor: {
    ball: indoorBall,
    overhead: indoorOverhead,
    racket: indoorRacket,
    stadium: indoorStadium,
  },
};

export type ImageAsset = typeof clayBall;
