//! Every event's first topic is `tramo`, so one RPC filter selects the events of all instances.

use soroban_sdk::{contractevent, contracttype, Address, BytesN};

#[contracttype]
#[derive(Clone, Copy, Debug, Eq, PartialEq)]
pub enum Outcome {
    Release = 0,
    Refund = 1,
}

/// Identifies the function that settled a milestone.
#[contracttype]
#[derive(Clone, Copy, Debug, Eq, PartialEq)]
pub enum Cause {
    Approval = 0,
    AutoRelease = 1,
    Resolution = 2,
    ProviderRefund = 3,
    Reclaim = 4,
}

#[contractevent(topics = ["tramo", "funded"])]
pub struct Funded {
    pub total: i128,
}

#[contractevent(topics = ["tramo", "delivered"])]
pub struct Delivered {
    pub index: u32,
    pub evidence_hash: BytesN<32>,
}

#[contractevent(topics = ["tramo", "disputed"])]
pub struct Disputed {
    pub index: u32,
    pub party: Address,
    pub evidence_hash: BytesN<32>,
}

#[contractevent(topics = ["tramo", "settled"])]
pub struct Settled {
    pub index: u32,
    pub amount: i128,
    pub outcome: Outcome,
    pub cause: Cause,
}
