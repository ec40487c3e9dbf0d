use soroban_sdk::{contract, contractimpl, token::TokenClient, Address, BytesN, Env};

use crate::errors::{ensure, Error};
use crate::events::{Cause, Delivered, Disputed, Funded, Outcome, Settled};
use crate::storage::{Escrow, Milestone, Status, GRACE_PERIOD_SECONDS};
use crate::terms::Terms;

#[contract]
pub struct EscrowContract;

#[contractimpl]
impl EscrowContract {
    /// Client: locks the total, and pays `operator_fee` on top of it to `fee_recipient`.
    pub fn __constructor(
        env: Env,
        terms: Terms,
        fee_recipient: Address,
        operator_fee: i128,
    ) -> Result<(), Error> {
        terms.client.require_auth();
        ensure(operator_fee >= 0, Error::NegativeOperatorFee)?;
        let escrow = terms.into_escrow(&env)?;
        escrow.save(&env);

        let total = escrow.total_amount();
        let token = TokenClient::new(&env, &escrow.token);
        token.transfer(&escrow.client, env.current_contract_address(), &total);
        if operator_fee > 0 {
            token.transfer(&escrow.client, fee_recipient, &operator_fee);
        }
        Funded { total }.publish(&env);
        Ok(())
    }

    /// Provider: starts the review period. Allowed until the grace period after the deadline ends.
    pub fn record_delivery(env: Env, index: u32, evidence_hash: BytesN<32>) -> Result<(), Error> {
        let mut escrow = Escrow::load(&env);
        escrow.provider.require_auth();
        let mut milestone = escrow.get_milestone(index)?;
        let now = env.ledger().timestamp();
        ensure(milestone.status == Status::Pending, Error::InvalidStatus)?;
        ensure(now < milestone.delivery_ends_at(), Error::GracePeriodEnded)?;

        milestone.status = Status::Delivered;
        milestone.delivered_at = now;
        escrow.save_milestone(&env, index, milestone);
        Delivered {
            index,
            evidence_hash,
        }
        .publish(&env);
        Ok(())
    }

    /// Client: pays a delivered or disputed milestone, or one that can no longer be delivered.
    pub fn approve_milestone(env: Env, index: u32) -> Result<(), Error> {
        let escrow = Escrow::load(&env);
        escrow.client.require_auth();
        let milestone = escrow.get_milestone(index)?;
        if !matches!(milestone.status, Status::Delivered | Status::Disputed) {
            ensure_delivery_expired(&env, &milestone)?;
        }
        settle_milestone(&env, escrow, index, Outcome::Release, Cause::Approval)
    }

    /// Anyone: with auto-release on, pays a delivery whose review period ended undisputed.
    pub fn release_milestone(env: Env, index: u32) -> Result<(), Error> {
        let escrow = Escrow::load(&env);
        let milestone = escrow.get_milestone(index)?;
        let now = env.ledger().timestamp();
        ensure(milestone.status == Status::Delivered, Error::InvalidStatus)?;
        ensure(escrow.auto_release, Error::AutoReleaseDisabled)?;
        ensure(
            now >= escrow.review_ends_at(&milestone),
            Error::ReviewNotEnded,
        )?;
        settle_milestone(&env, escrow, index, Outcome::Release, Cause::AutoRelease)
    }

    /// Either party: locks a delivery under review until the arbiter decides or a party concedes.
    pub fn open_dispute(
        env: Env,
        index: u32,
        party: Address,
        evidence_hash: BytesN<32>,
    ) -> Result<(), Error> {
        let mut escrow = Escrow::load(&env);
        party.require_auth();
        ensure(
            party == escrow.client || party == escrow.provider,
            Error::NotAParty,
        )?;
        let mut milestone = escrow.get_milestone(index)?;
        let now = env.ledger().timestamp();
        ensure(milestone.status == Status::Delivered, Error::InvalidStatus)?;
        ensure(now < escrow.review_ends_at(&milestone), Error::ReviewEnded)?;

        milestone.status = Status::Disputed;
        escrow.save_milestone(&env, index, milestone);
        Disputed {
            index,
            party,
            evidence_hash,
        }
        .publish(&env);
        Ok(())
    }

    /// Arbiter: decides a dispute or, with auto-release off, a delivery that the client ignored.
    pub fn resolve_milestone(env: Env, index: u32, outcome: Outcome) -> Result<(), Error> {
        let escrow = Escrow::load(&env);
        escrow.arbiter.require_auth();
        let milestone = escrow.get_milestone(index)?;
        match milestone.status {
            Status::Disputed => {}
            Status::Delivered if !escrow.auto_release => {
                let overdue_at = escrow.review_ends_at(&milestone) + GRACE_PERIOD_SECONDS;
                ensure(
                    env.ledger().timestamp() >= overdue_at,
                    Error::GracePeriodNotEnded,
                )?;
            }
            _ => return Err(Error::InvalidStatus),
        }
        settle_milestone(&env, escrow, index, outcome, Cause::Resolution)
    }

    /// Provider: returns any unsettled milestone to the client.
    pub fn refund_milestone(env: Env, index: u32) -> Result<(), Error> {
        let escrow = Escrow::load(&env);
        escrow.provider.require_auth();
        let status = escrow.get_milestone(index)?.status;
        let is_settled = matches!(status, Status::Released | Status::Refunded);
        ensure(!is_settled, Error::InvalidStatus)?;
        settle_milestone(&env, escrow, index, Outcome::Refund, Cause::ProviderRefund)
    }

    /// Client: takes back a milestone that can no longer be delivered.
    pub fn reclaim_milestone(env: Env, index: u32) -> Result<(), Error> {
        let escrow = Escrow::load(&env);
        escrow.client.require_auth();
        ensure_delivery_expired(&env, &escrow.get_milestone(index)?)?;
        settle_milestone(&env, escrow, index, Outcome::Refund, Cause::Reclaim)
    }

    pub fn get_escrow(env: Env) -> Escrow {
        Escrow::load(&env)
    }
}

fn ensure_delivery_expired(env: &Env, milestone: &Milestone) -> Result<(), Error> {
    let now = env.ledger().timestamp();
    ensure(milestone.status == Status::Pending, Error::InvalidStatus)?;
    ensure(
        now >= milestone.delivery_ends_at(),
        Error::GracePeriodNotEnded,
    )
}

/// The only path by which funds leave the contract. If the recipient cannot receive them, the
/// transfer aborts the call, so the milestone keeps its status and the call can be repeated.
fn settle_milestone(
    env: &Env,
    mut escrow: Escrow,
    index: u32,
    outcome: Outcome,
    cause: Cause,
) -> Result<(), Error> {
    let (status, recipient) = match outcome {
        Outcome::Release => (Status::Released, escrow.provider.clone()),
        Outcome::Refund => (Status::Refunded, escrow.client.clone()),
    };
    let mut milestone = escrow.get_milestone(index)?;
    let amount = i128::from(milestone.amount);
    milestone.status = status;
    escrow.save_milestone(env, index, milestone);

    let token = TokenClient::new(env, &escrow.token);
    token.transfer(&env.current_contract_address(), recipient, &amount);
    Settled {
        index,
        amount,
        outcome,
        cause,
    }
    .publish(env);
    Ok(())
}
