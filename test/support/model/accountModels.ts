import { buildOperatorDetails } from '../builders/inputs';
import { BENGALURU_CENTRE } from '../builders/samples';
import { ADMIN_ID, type CommandModels, defineUserCommand } from './commandModel';

const PERSONAL_DETAILS = { name: 'Asha Rao', phone: '+919100000001' };

export const accountModels = {
  getServerTime: defineUserCommand<'getServerTime'>(1, null, () => ({})),
  findNearestPlace: defineUserCommand<'findNearestPlace'>(1, null, () => BENGALURU_CENTRE),
  registerPush: defineUserCommand<'registerPush'>(1, null, () => ({})),
  listRequestPreviews: defineUserCommand<'listRequestPreviews'>(1, 'operator', () => ({})),

  createProfile: {
    weight: 1,
    listCalls: ({ newId, pickItem }) => [
      {
        callerId: newId,
        isSuitable: true,
        buildInput: () =>
          pickItem([
            { ...PERSONAL_DETAILS, role: 'rider' as const },
            { ...PERSONAL_DETAILS, role: 'operator' as const, operator: buildOperatorDetails() },
          ]),
      },
    ],
  },

  deleteAccount: {
    weight: 3,
    listCalls: ({ users, trips }) =>
      users.map(({ id, deletedAt }) => ({
        callerId: id,
        isSuitable:
          deletedAt === null && trips.some((trip) => [trip.riderId, trip.operatorId].includes(id)),
        buildInput: () => ({}),
      })),
  },

  updateOperatorProfile: defineUserCommand<'updateOperatorProfile'>(1, 'operator', ({ pickItem }) =>
    buildOperatorDetails(
      pickItem([{ lateRefundPercent: 25 }, { lateRefundPercent: 100 }, { licenceNo: 'KA-2' }]),
    ),
  ),

  getOperatorReviews: {
    weight: 1,
    listCalls: ({ profiles }) =>
      profiles.map(({ userId }) => ({
        callerId: userId,
        isSuitable: true,
        buildInput: () => ({ operatorId: userId }),
      })),
  },

  setOperatorStatus: {
    weight: 2,
    listCalls: ({ profiles, pickItem }) =>
      profiles.map(({ userId, status }) => ({
        callerId: ADMIN_ID,
        isSuitable: true,
        buildInput: () => ({
          operatorId: userId,
          status: status === 'approved' ? pickItem(['approved', 'suspended'] as const) : 'approved',
        }),
      })),
  },
} satisfies Partial<CommandModels>;
