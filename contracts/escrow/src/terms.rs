use soroban_sdk::{contracttype, Address, Env, Vec};

use crate::errors::{ensure, Error};
use crate::storage::{Escrow, Milestone, Status};

const MAX_MILESTONE_COUNT: u32 = 20;
const MAX_REVIEW_DAYS: u32 = 30;

#[contracttype]
#[derive(Clone, Debug, Eq, PartialEq)]
pub struct MilestoneTerms {
    pub amount: i128,
    /// Unix seconds.
    pub deadline: u64,
}

#[contracttype]
#[derive(Clone, Debug, Eq, PartialEq)]
pub struct Terms {
    pub arbiter: Address,
    pub auto_release: bool,
    pub client: Address,
    pub milestones: Vec<MilestoneTerms>,
    pub provider: Address,
    pub review_days: u32,
    pub token: Address,
}

impl Terms {
    /// Validates the terms and returns the initial state, in which every milestone is Pending.
    pub(crate) fn into_escrow(self, env: &Env) -> Result<Escrow, Error> {
        ensure(
            self.client != self.provider
                && self.client != self.arbiter
                && self.provider != self.arbiter,
            Error::PartiesNotDistinct,
        )?;
        ensure(
            (1..=MAX_REVIEW_DAYS).contains(&self.review_days),
            Error::InvalidReviewDays,
        )?;

        Ok(Escrow {
            milestones: create_milestones(env, &self.milestones)?,
            arbiter: self.arbiter,
            auto_release: self.auto_release,
            client: self.client,
            provider: self.provider,
            review_days: self.review_days,
            token: self.token,
        })
    }
}

fn create_milestones(env: &Env, terms: &Vec<MilestoneTerms>) -> Result<Vec<Milestone>, Error> {
    ensure(
        (1..=MAX_MILESTONE_COUNT).contains(&terms.len()),
        Error::InvalidMilestoneCount,
    )?;

    let mut milestones: Vec<Milestone> = Vec::new(env);
    for MilestoneTerms { amount, deadline } in terms.iter() {
        // An account balance is an int64, so a larger amount could never be paid out.
        let amount = i64::try_from(amount).map_err(|_| Error::InvalidAmount)?;
        ensure(amount > 0, Error::InvalidAmount)?;
        match milestones.last() {
            Some(previous) => ensure(previous.deadline <= deadline, Error::DeadlinesNotAscending)?,
            None => ensure(
                env.ledger().timestamp() < deadline,
                Error::FirstDeadlinePassed,
            )?,
        }
        milestones.push_back(Milestone {
            amount,
            deadline,
            delivered_at: 0,
            status: Status::Pending,
        });
    }
    Ok(milestones)
}
