import type { CommandName } from '@farelane/domain';

/** The callable status with which each denial must reach the phone. */
export const codeByReason = {
  profileRequired: 'permission-denied',
  accountDeleted: 'permission-denied',
  forbidden: 'permission-denied',
  operatorNotApproved: 'permission-denied',
  roleAlreadySet: 'already-exists',
  notFound: 'not-found',
} as const;

/** `owner` is the rider of the request. The admin has the claim and no profile. */
export type CallerName =
  | 'noProfile'
  | 'deletedRider'
  | 'deletedOperator'
  | 'otherRider'
  | 'pendingOperator'
  | 'suspendedOperator'
  | 'losingOperator'
  | 'winningOperator'
  | 'owner'
  | 'admin';

type Access = 'allowed' | keyof typeof codeByReason;
type AccessRow = Record<CallerName, Access>;

const createUniformRow = (access: Access): AccessRow => ({
  noProfile: access,
  deletedRider: access,
  deletedOperator: access,
  otherRider: access,
  pendingOperator: access,
  suspendedOperator: access,
  losingOperator: access,
  winningOperator: access,
  owner: access,
  admin: access,
});

const DELETED_ACCOUNT_DENIALS = {
  deletedRider: 'accountDeleted',
  deletedOperator: 'accountDeleted',
} as const;
const PROFILE_DENIALS = {
  ...DELETED_ACCOUNT_DENIALS,
  noProfile: 'profileRequired',
  admin: 'profileRequired',
} as const;

const ANY_USER = createUniformRow('allowed');
const NO_ROLE: AccessRow = { ...createUniformRow('forbidden'), ...PROFILE_DENIALS };
const OWNER_ONLY: AccessRow = { ...NO_ROLE, owner: 'allowed' };
const ANY_RIDER: AccessRow = { ...OWNER_ONLY, otherRider: 'allowed' };
const WINNING_OPERATOR_ONLY: AccessRow = { ...NO_ROLE, winningOperator: 'allowed' };
const APPROVED_OPERATORS: AccessRow = {
  ...WINNING_OPERATOR_ONLY,
  losingOperator: 'allowed',
  pendingOperator: 'operatorNotApproved',
  suspendedOperator: 'operatorNotApproved',
};
const ADMIN_ONLY: AccessRow = { ...createUniformRow('forbidden'), admin: 'allowed' };

export const accessRows: Record<CommandName, AccessRow> = {
  getServerTime: ANY_USER,
  findNearestPlace: ANY_USER,
  createProfile: {
    ...createUniformRow('roleAlreadySet'),
    ...DELETED_ACCOUNT_DENIALS,
    noProfile: 'allowed',
    admin: 'allowed',
  },
  registerPush: { ...ANY_USER, ...PROFILE_DENIALS },
  deleteAccount: ANY_USER,

  createRequest: ANY_RIDER,
  rebookRequest: OWNER_ONLY,
  raiseOffer: OWNER_ONLY,
  cancelRequest: OWNER_ONLY,
  deleteRequest: OWNER_ONLY,
  getOperatorReviews: { ...ANY_RIDER, winningOperator: 'allowed' },
  acceptQuote: OWNER_ONLY,
  payTrip: OWNER_ONLY,
  cancelTripAsRider: OWNER_ONLY,
  confirmVehicle: OWNER_ONLY,
  replacePickupCode: OWNER_ONLY,
  replaceShareLink: OWNER_ONLY,
  rateTrip: OWNER_ONLY,
  reportProblem: OWNER_ONLY,

  updateOperatorProfile: {
    ...APPROVED_OPERATORS,
    pendingOperator: 'allowed',
    suspendedOperator: 'allowed',
  },
  listRequestPreviews: { ...APPROVED_OPERATORS, pendingOperator: 'allowed' },
  sendQuote: APPROVED_OPERATORS,
  // The command addresses only the caller's own quote, and these two have none.
  withdrawQuote: {
    ...APPROVED_OPERATORS,
    pendingOperator: 'notFound',
    suspendedOperator: 'notFound',
  },
  declineRequest: APPROVED_OPERATORS,
  changeVehicle: WINNING_OPERATOR_ONLY,
  startPickup: WINNING_OPERATOR_ONLY,
  takeOverTracking: WINNING_OPERATOR_ONLY,
  markArrived: WINNING_OPERATOR_ONLY,
  verifyPickupCode: WINNING_OPERATOR_ONLY,
  reachDestination: WINNING_OPERATOR_ONLY,
  startReturn: WINNING_OPERATOR_ONLY,
  endTrip: WINNING_OPERATOR_ONLY,
  cancelTripAsOperator: WINNING_OPERATOR_ONLY,

  setOperatorStatus: ADMIN_ONLY,
  closeTrip: ADMIN_ONLY,
  resolveReport: ADMIN_ONLY,
};
