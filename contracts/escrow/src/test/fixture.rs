use soroban_sdk::testutils::{Address as _, EnvTestConfig, IssuerFlags, Ledger as _};
use soroban_sdk::token::{StellarAssetClient, TokenClient};
use soroban_sdk::{vec, Address, BytesN, Env, IntoVal, InvokeError, Symbol, Val, Vec};

use crate::{Error, EscrowContract, EscrowContractClient, MilestoneTerms, Outcome, Status, Terms};

pub const DAY: u64 = 86_400;
pub const GRACE_PERIOD: u64 = 7 * DAY;
pub const START_TIME: u64 = 1_800_000_000;
pub const DEADLINES: [u64; 3] = [
    START_TIME + 10 * DAY,
    START_TIME + 20 * DAY,
    START_TIME + 30 * DAY,
];
pub const AMOUNTS: [i128; 3] = [100, 250, 650];
pub const TOTAL: i128 = 1_000;
pub const OPERATOR_FEE: i128 = 10;
pub const REVIEW_DAYS: u32 = 3;
/// Applies to a delivery recorded at `START_TIME`.
pub const REVIEW_ENDS_AT: u64 = START_TIME + REVIEW_DAYS as u64 * DAY;
/// Applies to milestone 0.
pub const DELIVERY_ENDS_AT: u64 = DEADLINES[0] + GRACE_PERIOD;
pub const EVIDENCE_HASH: [u8; 32] = [7; 32];

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Call {
    RecordDelivery,
    Approve,
    Release,
    DisputeAsClient,
    DisputeAsProvider,
    Resolve(Outcome),
    Refund,
    Reclaim,
}

pub const ALL_CALLS: [Call; 9] = [
    Call::RecordDelivery,
    Call::Approve,
    Call::Release,
    Call::DisputeAsClient,
    Call::DisputeAsProvider,
    Call::Resolve(Outcome::Release),
    Call::Resolve(Outcome::Refund),
    Call::Refund,
    Call::Reclaim,
];

pub struct Fixture {
    pub env: Env,
    pub terms: Terms,
    pub operator_fee: i128,
    pub fee_recipient: Address,
    pub contract: Address,
}

impl Fixture {
    /// Returns valid terms and a client who holds exactly the total plus the fee. Every
    /// authorization succeeds until a test replaces the mocks.
    pub fn unfunded() -> Self {
        let env = Env::new_with_config(EnvTestConfig {
            capture_snapshot_at_drop: false,
        });
        env.ledger().set_timestamp(START_TIME);
        env.mock_all_auths();

        let asset = env.register_stellar_asset_contract_v2(Address::generate(&env));
        asset.issuer().set_flag(IssuerFlags::RevocableFlag);
        let mut milestones = Vec::new(&env);
        for (amount, deadline) in AMOUNTS.into_iter().zip(DEADLINES) {
            milestones.push_back(MilestoneTerms { amount, deadline });
        }
        let fixture = Self {
            terms: Terms {
                arbiter: Address::generate(&env),
                auto_release: true,
                client: Address::generate(&env),
                milestones,
                provider: Address::generate(&env),
                review_days: REVIEW_DAYS,
                token: asset.address(),
            },
            operator_fee: OPERATOR_FEE,
            fee_recipient: Address::generate(&env),
            contract: Address::generate(&env),
            env,
        };
        fixture
            .issuer()
            .mint(&fixture.terms.client, &(TOTAL + OPERATOR_FEE));
        fixture
    }

    /// Returns a funded escrow at `START_TIME` whose milestone 0 has `status`.
    pub fn with_status(status: Status, auto_release: bool) -> Self {
        let mut fixture = Self::unfunded();
        fixture.terms.auto_release = auto_release;
        fixture.deploy_contract();
        let calls: &[Call] = match status {
            Status::Pending => &[],
            Status::Delivered => &[Call::RecordDelivery],
            Status::Disputed => &[Call::RecordDelivery, Call::DisputeAsClient],
            Status::Released => &[Call::RecordDelivery, Call::Approve],
            Status::Refunded => &[Call::Refund],
        };
        for call in calls {
            fixture.invoke(*call, 0).unwrap();
        }
        fixture
    }

    /// Returns an escrow in a state and at a time that allow `call` on milestone 0.
    pub fn allowing(call: Call) -> Self {
        let (status, time) = match call {
            Call::RecordDelivery | Call::Refund => (Status::Pending, START_TIME),
            Call::Approve | Call::DisputeAsClient | Call::DisputeAsProvider => {
                (Status::Delivered, START_TIME)
            }
            Call::Release => (Status::Delivered, REVIEW_ENDS_AT),
            Call::Resolve(_) => (Status::Disputed, START_TIME),
            Call::Reclaim => (Status::Pending, DELIVERY_ENDS_AT),
        };
        let fixture = Self::with_status(status, true);
        fixture.set_time(time);
        fixture
    }

    pub fn deploy_contract(&self) {
        let arguments = (
            self.terms.clone(),
            self.fee_recipient.clone(),
            self.operator_fee,
        );
        self.env
            .register_at(&self.contract, EscrowContract, arguments);
    }

    /// Panics if the call fails with anything but an escrow error.
    pub fn invoke(&self, call: Call, index: u32) -> Result<(), Error> {
        self.try_invoke(call, index).map_err(Result::unwrap)
    }

    pub fn try_invoke(&self, call: Call, index: u32) -> Result<(), Result<Error, InvokeError>> {
        let (function, arguments) = self.encode_call(call, index);
        self.env
            .try_invoke_contract::<(), Error>(
                &self.contract,
                &Symbol::new(&self.env, function),
                arguments,
            )
            .map(Result::unwrap)
    }

    pub fn encode_call(&self, call: Call, index: u32) -> (&'static str, Vec<Val>) {
        let env = &self.env;
        let hash = BytesN::from_array(env, &EVIDENCE_HASH);
        let index_only = vec![env, index.into_val(env)];
        match call {
            Call::RecordDelivery => ("record_delivery", (index, hash).into_val(env)),
            Call::Approve => ("approve_milestone", index_only),
            Call::Release => ("release_milestone", index_only),
            Call::DisputeAsClient => (
                "open_dispute",
                (index, &self.terms.client, hash).into_val(env),
            ),
            Call::DisputeAsProvider => (
                "open_dispute",
                (index, &self.terms.provider, hash).into_val(env),
            ),
            Call::Resolve(outcome) => ("resolve_milestone", (index, outcome).into_val(env)),
            Call::Refund => ("refund_milestone", index_only),
            Call::Reclaim => ("reclaim_milestone", index_only),
        }
    }

    pub fn set_time(&self, timestamp: u64) {
        self.env.ledger().set_timestamp(timestamp);
    }

    pub fn get_status(&self, index: u32) -> Status {
        self.escrow()
            .get_escrow()
            .milestones
            .get_unchecked(index)
            .status
    }

    pub fn get_balance(&self, address: &Address) -> i128 {
        TokenClient::new(&self.env, &self.terms.token).balance(address)
    }

    pub fn escrow(&self) -> EscrowContractClient<'_> {
        EscrowContractClient::new(&self.env, &self.contract)
    }

    pub fn issuer(&self) -> StellarAssetClient<'_> {
        StellarAssetClient::new(&self.env, &self.terms.token)
    }
}
