use proptest::prelude::*;
use proptest::test_runner::{Config, RngSeed};

use super::fixture::{Call, Fixture, ALL_CALLS, AMOUNTS, DAY, OPERATOR_FEE, START_TIME, TOTAL};
use super::std::vec::Vec;
use crate::{Outcome, Status};

#[derive(Clone, Debug)]
struct Step {
    elapsed_seconds: u64,
    call: Call,
    index: u32,
}

fn generate_steps() -> impl Strategy<Value = Vec<Step>> {
    // Whole days land exactly on the time boundaries; index 3 is out of range.
    let elapsed_seconds =
        prop_oneof![4 => Just(0), 2 => (1..6u64).prop_map(|days| days * DAY), 1 => 0..3 * DAY];
    let call =
        prop_oneof![1 => Just(Call::RecordDelivery), 4 => prop::sample::select(&ALL_CALLS[..])];
    let step = (elapsed_seconds, call, 0..4u32).prop_map(|(elapsed_seconds, call, index)| Step {
        elapsed_seconds,
        call,
        index,
    });
    prop::collection::vec(step, 0..40)
}

/// Most random calls are refused; the invariants must hold either way.
fn apply_step(fixture: &Fixture, step: &Step) {
    fixture.set_time(fixture.env.ledger().timestamp() + step.elapsed_seconds);
    let _ = fixture.invoke(step.call, step.index);
}

fn sum_amounts(fixture: &Fixture, status: Status) -> i128 {
    let milestones = fixture.escrow().get_escrow().milestones;
    let matching = milestones
        .iter()
        .zip(AMOUNTS)
        .filter(|(milestone, _)| milestone.status == status);
    matching.map(|(_, amount)| amount).sum()
}

proptest! {
    #![proptest_config(Config { cases: 100, rng_seed: RngSeed::Fixed(20270108), failure_persistence: None, ..Config::default() })]

    /// The token's whole supply is `TOTAL + OPERATOR_FEE`, so these balances leave nothing for anyone else.
    #[test]
    fn funds_are_conserved_and_reach_only_the_parties(auto_release: bool, steps in generate_steps()) {
        let fixture = Fixture::with_status(Status::Pending, auto_release);

        for step in &steps {
            apply_step(&fixture, step);

            let released = sum_amounts(&fixture, Status::Released);
            let refunded = sum_amounts(&fixture, Status::Refunded);
            prop_assert_eq!(released + refunded + fixture.get_balance(&fixture.contract), TOTAL);
            prop_assert_eq!(fixture.get_balance(&fixture.terms.provider), released);
            prop_assert_eq!(fixture.get_balance(&fixture.terms.client), refunded);
            prop_assert_eq!(fixture.get_balance(&fixture.fee_recipient), OPERATOR_FEE);
        }
    }

    #[test]
    fn every_milestone_can_be_settled_without_a_concession(auto_release: bool, steps in generate_steps()) {
        let fixture = Fixture::with_status(Status::Pending, auto_release);
        for step in &steps {
            apply_step(&fixture, step);
        }
        fixture.set_time(START_TIME + 365 * DAY);

        for index in 0..3 {
            let exit = match fixture.get_status(index) {
                Status::Pending => Call::Reclaim,
                Status::Delivered if auto_release => Call::Release,
                Status::Delivered | Status::Disputed => Call::Resolve(Outcome::Release),
                Status::Released | Status::Refunded => continue,
            };
            prop_assert_eq!(fixture.invoke(exit, index), Ok(()));
        }

        prop_assert_eq!(fixture.get_balance(&fixture.contract), 0);
    }
}
