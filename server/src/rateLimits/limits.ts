import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

/**
 * Each limit allows `points` requests in `duration` seconds. The limits per IP address are high
 * and short, because a festival crowd shares one address.
 */
export const RATE_LIMITS = {
  signInPerAccount: { points: 10, duration: 15 * secondsInMinute },
  signInPerAddress: { points: 600, duration: secondsInMinute },
  registrationPerAddress: { points: 300, duration: secondsInMinute },
  noncePerAddress: { points: 600, duration: secondsInMinute },
  resetRequestPerAccount: { points: 5, duration: secondsInHour },
  resetAttemptPerAccount: { points: 15, duration: secondsInDay },
  resetPerAddress: { points: 120, duration: secondsInMinute },
  feedbackPerAccount: { points: 10, duration: 10 * secondsInMinute },
  feedbackPerAddress: { points: 120, duration: secondsInMinute },
};

export type RateLimitName = keyof typeof RATE_LIMITS;
