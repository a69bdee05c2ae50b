import type { ReportCategory } from '@farelane/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SignInChallenge } from '../store/signInStore';

export type SignInRoutes = {
  Welcome: undefined;
  VerifyCode: SignInChallenge;
};

/** Shown to a signed-in account without a profile. */
export type SetupRoutes = {
  RoleSetup: undefined;
};

/** Part of both the rider's and the operator's stack. */
type AccountRoutes = {
  Notifications: undefined;
  Profile: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

export type RiderRoutes = AccountRoutes & {
  RiderHome: undefined;
  AddressSearch: { field?: 'pickup' | 'dropoff' } | undefined;
  TripForm: undefined;
  QuoteBoard: { requestId: string };
  Payment: { tripId: string };
  TripDetail: { tripId: string };
  RateTrip: { tripId: string };
  Receipt: { tripId: string };
  ReportProblem: { tripId: string; category?: ReportCategory };
  History: undefined;
  SavedPlaces: undefined;
  TrustedContacts: undefined;
};

export type OperatorDrawerRoutes = {
  OperatorHome: undefined;
};

export type OperatorRoutes = AccountRoutes & {
  OperatorDrawer: NavigatorScreenParams<OperatorDrawerRoutes> | undefined;
  RequestDetail: { requestId: string };
  OperatorTrips: undefined;
  OperatorTrip: { tripId: string };
  Fleet: undefined;
  Earnings: undefined;
  BusinessProfile: undefined;
};

export type AdminRoutes = {
  AdminHome: undefined;
  AdminTrip: { tripId: string; reportId?: string };
};

export type AllRoutes = SignInRoutes & SetupRoutes & RiderRoutes & OperatorRoutes & AdminRoutes;

export type ScreenProps<Name extends keyof AllRoutes> = NativeStackScreenProps<AllRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllRoutes {}
  }
}
