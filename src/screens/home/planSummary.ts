import type { SetupStatus } from '../../appServices';
import { formatTrialEnd } from '../../i18n/appDates';
import type { AppStrings } from '../../i18n/appEnglish';
import type { PlanStatus } from '../../plan/planStatus';
import { TRIAL_DAY_COUNT } from '../../plan/trial';
import { DAILY_WORD_LIMIT } from '../../plan/usage';

type TrialPlan = Extract<PlanStatus, { kind: 'trial' }>;
type FreePlan = Extract<PlanStatus, { kind: 'free' }>;

export type Meter = Readonly<{ filledCount: number; segmentCount: number; isWarning: boolean }>;

/** The contents of Home's plan card before an unlock. */
export type PlanSummary = Readonly<{
  label: string;
  figure: string;
  unit: string;
  meter: Meter;
  detail: string;
  footnote?: string;
}>;

function summarizeUnstartedTrial({ home }: AppStrings): PlanSummary {
  return {
    label: home.trialLabel,
    figure: String(TRIAL_DAY_COUNT),
    unit: home.daysAvailable,
    meter: { filledCount: TRIAL_DAY_COUNT, segmentCount: TRIAL_DAY_COUNT, isWarning: false },
    detail: home.trialNotStarted,
  };
}

function summarizeTrial({ daysLeft, endsAt }: TrialPlan, strings: AppStrings): PlanSummary {
  const isLastDay = daysLeft === 1;
  return {
    label: strings.home.trialLabel,
    figure: String(daysLeft),
    unit: strings.home.daysLeft(daysLeft),
    meter: { filledCount: daysLeft, segmentCount: TRIAL_DAY_COUNT, isWarning: isLastDay },
    detail: strings.home.trialEnds(formatTrialEnd(endsAt, isLastDay, strings)),
  };
}

function summarizeFreePlan(
  { wordsUsed, trialState }: FreePlan,
  setup: SetupStatus,
  { home }: AppStrings,
): PlanSummary {
  const isAtLimit = wordsUsed === DAILY_WORD_LIMIT;
  const mayBeOutOfDate = setup.hasFullAccess === false && setup.isKeyboardAdded !== false;
  const usageDetail = isAtLimit ? home.limitReached : home.freeDetail;
  return {
    label: home.freeLabel,
    figure: `${wordsUsed}/${DAILY_WORD_LIMIT}`,
    unit: home.wordsToday,
    meter: { filledCount: wordsUsed, segmentCount: DAILY_WORD_LIMIT, isWarning: isAtLimit },
    detail: trialState === 'ended' ? usageDetail : home.needsFullAccess,
    footnote: mayBeOutOfDate ? home.outOfDate : undefined,
  };
}

export function summarizePlan(
  plan: TrialPlan | FreePlan,
  setup: SetupStatus,
  strings: AppStrings,
): PlanSummary {
  if (plan.kind === 'trial') {
    return summarizeTrial(plan, strings);
  }
  // With full access on, the keyboard starts the trial before it counts a word.
  return plan.trialState === 'notStarted' && setup.hasFullAccess === true
    ? summarizeUnstartedTrial(strings)
    : summarizeFreePlan(plan, setup, strings);
}
