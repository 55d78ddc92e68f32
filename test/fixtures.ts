import dayjs from 'dayjs';

import type {
  City,
  Conversation,
  Counts,
  Me,
  MemberDetail,
  MemberPhoto,
  MemberProfile,
  MemberSummary,
  Message,
  MessageRequest,
  OwnProfile,
  PrivacySettings,
  ProfileInput,
  ReceivedLike,
  Subscription,
  Tokens,
} from '@/store/api/generated';
import type { Page } from '@/store/api/lists';
import type { OutboxMessage } from '@/store/slices/outbox';

// The signed-in member is Yalini. The other member is Kavin, and their conversation is "chat-1".

export const TORONTO: City = { id: 6167865, name: 'Toronto', region: 'Ontario', country: 'CA' };

export function buildPage<Item>(...items: Item[]): Page<Item> {
  return { items };
}

export function buildTokens(overrides?: Partial<Tokens>): Tokens {
  return {
    userId: 'yalini',
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    expiresInSeconds: 900,
    ...overrides,
  };
}

export function buildCounts(overrides?: Partial<Counts>): Counts {
  return {
    likeCount: 0,
    unreadConversationCount: 0,
    messageRequestCount: 0,
    photoRequestCount: 0,
    ...overrides,
  };
}

export function buildPrivacy(overrides?: Partial<PrivacySettings>): PrivacySettings {
  return {
    contactRule: 'matches',
    firstMove: false,
    messageApproval: false,
    geoShield: 'off',
    geoRadiusKm: 25,
    ghostMode: false,
    incognito: false,
    hideOnline: false,
    autoRelease: 'never',
    autoReleaseN: 10,
    paused: false,
    pauseOnLapse: false,
    contactHashCount: 0,
    denylistEntryCount: 0,
    ...overrides,
  };
}

export function buildPlusSubscription(overrides?: Partial<Subscription>): Subscription {
  return {
    plan: 'plus',
    status: 'active',
    currentPeriodEnd: '2030-03-14T12:00:00',
    isEndingSoon: false,
    ...overrides,
  };
}

const PROFILE_FIELDS: Omit<ProfileInput, 'displayName' | 'gender' | 'interestedIn'> = {
  city: TORONTO,
  intent: 'marriage',
  languages: ['ta'],
  familyValues: '',
  about: '',
  heritageRegions: [],
  details: {},
  prompts: [],
};

export function buildOwnProfile(overrides?: Partial<OwnProfile>): OwnProfile {
  return {
    fields: { ...PROFILE_FIELDS, displayName: 'Yalini', gender: 'woman', interestedIn: ['man'] },
    age: 29,
    isVerified: false,
    isPublished: true,
    hasCoordinates: true,
    ...overrides,
  };
}

export function buildMe(overrides?: Partial<Me>): Me {
  return {
    id: 'yalini',
    role: 'member',
    email: 'yalini@example.com',
    locale: 'en',
    isPushEnabled: true,
    profile: buildOwnProfile(),
    photos: [{ id: 'own-photo', visibility: 'blurred_until_match' }],
    privacy: buildPrivacy(),
    subscription: { plan: 'free', isEndingSoon: false },
    ...overrides,
  };
}

export function buildPhoto(overrides?: Partial<MemberPhoto>): MemberPhoto {
  return { id: 'photo-1', variant: 'blurred', isPublic: false, ...overrides };
}

export function buildMemberSummary(overrides?: Partial<MemberSummary>): MemberSummary {
  return { userId: 'kavin', displayName: 'Kavin', age: 31, isVerified: false, ...overrides };
}

export function buildProfile(overrides?: Partial<MemberProfile>): MemberProfile {
  return {
    ...buildMemberSummary(),
    ...PROFILE_FIELDS,
    gender: 'man',
    photos: [buildPhoto()],
    sharedTraits: { languages: [], heritageRegions: [] },
    ...overrides,
  };
}

export function buildMemberDetail(overrides?: Partial<MemberDetail>): MemberDetail {
  return {
    profile: buildProfile(),
    contactAction: 'none',
    photoRequestAction: 'none',
    isLiked: false,
    isMatched: false,
    hasAccessToMyPhotos: false,
    ...overrides,
  };
}

export function buildLike(overrides?: Partial<ReceivedLike>): ReceivedLike {
  return {
    id: 'like-1',
    likedOn: dayjs().format('YYYY-MM-DD'),
    age: 31,
    intent: 'marriage',
    languages: ['ta'],
    isVerified: false,
    ...overrides,
  };
}

export function buildConversation(overrides?: Partial<Conversation>): Conversation {
  return {
    id: 'chat-1',
    displayName: 'Kavin',
    member: buildMemberSummary(),
    isMatch: true,
    isFirstMover: false,
    isRefusedByOwnRule: false,
    contactAction: 'send',
    unreadCount: 0,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildMessage({ sequence = 1, ...overrides }: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    conversationId: 'chat-1',
    sequence,
    isOwn: false,
    body: `Message ${sequence}`,
    sentAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildMessageRequest(): MessageRequest {
  return {
    id: 'request-1',
    member: buildMemberSummary(),
    firstText: 'May I write?',
    createdAt: new Date().toISOString(),
  };
}

export function buildOutboxMessage(body: string): OutboxMessage {
  return { clientId: `client-${body}`, conversationId: 'chat-1', body, createdAt: new Date().toISOString() };
}
