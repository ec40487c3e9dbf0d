//! The whole state is one instance storage entry. Rent for its bytes is nearly all of an
//! agreement's network fee, so it holds only what the contract enforces.
//!
//! Nothing here extends a TTL: extending the instance would also extend the shared code at the
//! caller's expense, and the network restores an archived instance on its next call.

use soroban_sdk::{contracttype, symbol_short, Address, Env, Symbol, Vec};

use crate::errors::Error;

const ESCROW_KEY: Symbol = symbol_short!("escrow");
pub(crate) const DAY_SECONDS: u64 = 86_400;
pub(crate) const GRACE_PERIOD_SECONDS: u64 = 7 * DAY_SECONDS;

#[contracttype]
#[derive(Clone, Copy, Debug, Eq, PartialEq)]
pub enum Status {
    Pending = 0,
    Delivered = 1,
    Disputed = 2,
    Released = 3,
    Refunded = 4,
}

#[contracttype]
#[derive(Clone, Debug, Eq, PartialEq)]
pub struct Milestone {
    pub amount: i64,
    /// Unix seconds.
    pub deadline: u64,
    /// Unix seconds; 0 until a delivery is recorded.
    pub delivered_at: u64,
    pub status: Status,
}

#[contracttype]
#[derive(Clone, Debug, Eq, PartialEq)]
pub struct Escrow {
    pub arbiter: Address,
    pub auto_release: bool,
    pub client: Address,
    pub milestones: Vec<Milestone>,
    pub provider: Address,
    pub review_days: u32,
    pub token: Address,
}

impl Milestone {
    /// The first second at which the provider can no longer record a delivery.
    pub(crate) fn delivery_ends_at(&self) -> u64 {
        self.deadline.saturating_add(GRACE_PERIOD_SECONDS)
    }
}

impl Escrow {
    pub(crate) fn load(env: &Env) -> Self {
        env.storage()
            .instance()
            .get(&ESCROW_KEY)
            .expect("the constructor stores ESCROW_KEY")
    }

    pub(crate) fn save(&self, env: &Env) {
        env.storage().instance().set(&ESCROW_KEY, self);
    }

    pub(crate) fn get_milestone(&self, index: u32) -> Result<Milestone, Error> {
        self.milestones.get(index).ok_or(Error::MilestoneNotFound)
    }

    pub(crate) fn save_milestone(&mut self, env: &Env, index: u32, milestone: Milestone) {
        self.milestones.set(index, milestone);
        self.save(env);
    }

    pub(crate) fn total_amount(&self) -> i128 {
        self.milestones
            .iter()
            .map(|milestone| i128::from(milestone.amount))
            .sum()
    }

    /// The first second at which the delivered `milestone` can no longer be disputed.
    pub(crate) fn review_ends_at(&self, milestone: &Milestone) -> u64 {
        milestone.delivered_at + u64::from(self.review_days) * DAY_SECONDS
    }
}
