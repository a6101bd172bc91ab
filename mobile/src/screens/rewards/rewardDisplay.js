import i18n from '../../i18n';
import { buildCountOptions } from '../../utils/points';

export const CATEGORY_ICONS = {
  wash: 'water-outline',
  oil: 'oil',
  service: 'wrench-outline',
  gear: 'racing-helmet',
  discount: 'tag-outline',
  gift: 'gift-outline',
};

/** Formats "ABCD2345" as "ABCD-2345". It also masks typed text. */
export function formatRewardCode(text) {
  const characters = text.toUpperCase().replace(/[^A-Z0-9]/g, '');
  return [characters.slice(0, 4), characters.slice(4, 8)].filter(Boolean).join('-');
}

export function formatRewardPartner(partner) {
  if (!partner) return i18n.t('rewards.anyPartner');
  return `${partner.name} · ${partner.city}, ${partner.state}`;
}

/** Returns why the server would refuse `reward`, as `{ label, explanation }`, or null. */
export function findObstacle(reward, passport) {
  if (reward.stock === 0) {
    return { label: i18n.t('rewards.soldOut'), explanation: i18n.t('errors.reward_out_of_stock') };
  }
  if (passport.level < reward.minimumLevel) {
    const options = { level: reward.minimumLevel };
    return {
      label: i18n.t('rewards.level', options),
      explanation: i18n.t('errors.reward_level_required', options),
    };
  }
  if (passport.points < reward.cost) {
    const options = buildCountOptions(reward.cost - passport.points);
    return {
      label: i18n.t('rewards.missingPoints', options),
      explanation: i18n.t('rewards.missingPointsExplanation', options),
    };
  }
  return null;
}
