import { CreateAuthTables1799366400001 } from './1799366400001-create-auth-tables.ts';
import { CreateAvailabilityTables1799366400002 } from './1799366400002-create-availability-tables.ts';
import { CreateAgreementsTables1799366400003 } from './1799366400003-create-agreements-tables.ts';
import { CreateTransactionsTables1799366400005 } from './1799366400005-create-transactions-tables.ts';
import { CreateSponsorshipTables1799366400006 } from './1799366400006-create-sponsorship-tables.ts';
import { CreateIndexerTables1799366400007 } from './1799366400007-create-indexer-tables.ts';
import { CreateActivityTables1799366400008 } from './1799366400008-create-activity-tables.ts';
import { CreateNotificationsTables1799366400009 } from './1799366400009-create-notifications-tables.ts';
import { CreatePayoutsTables1799366400010 } from './1799366400010-create-payouts-tables.ts';
import { CreateAdminTables1799366400011 } from './1799366400011-create-admin-tables.ts';

export const MIGRATIONS = [
  CreateAuthTables1799366400001,
  CreateAvailabilityTables1799366400002,
  CreateAgreementsTables1799366400003,
  CreateTransactionsTables1799366400005,
  CreateSponsorshipTables1799366400006,
  CreateIndexerTables1799366400007,
  CreateActivityTables1799366400008,
  CreateNotificationsTables1799366400009,
  CreatePayoutsTables1799366400010,
  CreateAdminTables1799366400011,
];
