import { HISTORY_DAYS, ROTA_GRACE_DAYS, TRIAL_USES } from './limits';

export interface Policy {
  title: string;
  /** All that most people need to read. */
  summary: string;
  sections: { heading: string; text: string }[];
}

export const PRIVACY: Policy = {
  title: 'Privacy',
  summary: 'Your alarms stay on your phone. Sunfetch has no account, no server and no analytics.',
  sections: [
    {
      heading: 'What is kept',
      text: `Your rules, settings and Serious Alarm uses, whether you have Premium, and how each alarm ended over the last ${HISTORY_DAYS} days.`,
    },
    {
      heading: 'Steps and motion',
      text: "Sunfetch reads your steps and movement only while you walk off a Serious Alarm, and keeps only that walk's count and times. It never asks for your location: the holiday region is your phone's region setting, or the one you choose.",
    },
    {
      heading: 'Purchases',
      text: 'Your app store takes the payment. Sunfetch learns which plan you have and when it ends, and never sees your payment details.',
    },
    {
      heading: 'Ads',
      text: 'Where the free version shows a banner, it is loaded from an ad provider. Sunfetch tells the provider nothing about your alarms or steps. Premium has no ads.',
    },
    {
      heading: 'Backups and deleting',
      text: "If your phone's own backup is on, it includes your Sunfetch data. Deleting the app deletes that data from the phone, though an iPhone may keep your Premium status in its keychain.",
    },
  ],
};

export const TERMS: Policy = {
  title: 'Terms',
  summary: "Sunfetch rings only when your phone lets it. Keep a second alarm for a morning you can't miss.",
  sections: [
    {
      heading: 'When an alarm cannot ring',
      text: 'A phone that is off or out of battery rings nothing, and neither does an Android phone between a restart and its first unlock. A muted iPhone stays silent while Sunfetch is closed, unless critical alerts are allowed. Alarm check, in Settings, shows how your phone is set.',
    },
    {
      heading: 'Holidays',
      text: 'Holiday dates can change, and your workplace may keep different ones. Look over the calendar before you rely on a day off.',
    },
    {
      heading: 'Walk safely',
      text: "A Serious Alarm stops only when you walk. Use it only if you can walk safely, turn on a light, and watch where you're going.",
    },
    {
      heading: 'Free and Premium',
      text: `Weekday and holiday alarms are free, as are ${TRIAL_USES} trial Serious Alarms and one more each month. Premium is a monthly plan, an annual plan or a one-time purchase, at the price shown before you buy.`,
    },
    {
      heading: 'Renewing and cancelling',
      text: `A plan renews until you cancel it in your store account. Deleting Sunfetch or making the one-time purchase does not cancel it. Your store handles payments and refunds under its own terms. When Premium ends, your Premium alarms are kept but stop ringing until you renew. A rota rings for ${ROTA_GRACE_DAYS} more days first.`,
    },
    {
      heading: 'No guarantee',
      text: 'As far as the law allows, Sunfetch comes as it is, with no warranty and no liability for a missed alarm. Your rights as a consumer are not affected.',
    },
  ],
};
