import Bowser from 'bowser';

import { t } from '#platform';

import { photoLink } from '../media/index.js';

/** The depot is often the owner's home, so only the team is told of it. */
export function presentCompany(ctx) {
  const { company, actor } = ctx;

  return {
    id: company.id,
    name: company.name,
    slug: company.slug,
    timeZone: company.timeZone,
    currency: company.currency,
    email: company.email,
    phone: company.phone,
    postalAddress: company.postalAddress,
    logoUrl: photoLink(ctx, company.logoPath),
    ...(actor?.memberId && {
      ownerId: company.ownerId,
      logoPath: company.logoPath,
      depot: company.depot,
      createdAt: company.createdAt,
    }),
  };
}

export const presentMember = (member) => ({
  id: member.id,
  companyId: member.companyId,
  userId: member.userId,
  role: member.role,
  name: member.name,
  email: member.email,
  phone: member.phone,
  truckName: member.truckName,
  active: member.active,
  onShift: member.shiftStartedAt !== null,
});

export const presentInvite = (ctx, invite) => ({
  id: invite.id,
  name: invite.name,
  email: invite.email,
  role: invite.role,
  createdAt: invite.createdAt,
  expiresAt: invite.expiresAt,
  expired: invite.expiresAt < ctx.now(),
});

export const presentProfile = (ctx, login, member) => ({
  userId: login.id,
  role: login.role,
  name: login.name,
  email: login.email,
  phone: member?.phone ?? null,
  language: login.language,
  hasPassword: login.passwordHash !== null,
  memberId: member?.id ?? null,
  customerId: login.customerId,
  company: presentCompany(ctx),
  appUrl: ctx.settings.appUrl,
  services: {
    billing: Boolean(ctx.billing),
    sms: Boolean(ctx.notifier.sendSms),
    push: Boolean(ctx.notifier.send),
    email: Boolean(ctx.notifier.sendEmail),
  },
});

function nameDevice(userAgent) {
  if (!userAgent.startsWith('Mozilla/')) return t('Curbloop app');

  const { browser, os } = Bowser.parse(userAgent);

  return [browser.name, os.name].filter(Boolean).join(' · ');
}

export const presentDevice = (ctx, device) => ({
  id: device.id,
  name: nameDevice(device.userAgent),
  lastSeenAt: device.lastSeenAt,
  current: device.id === ctx.actor.deviceId,
});
