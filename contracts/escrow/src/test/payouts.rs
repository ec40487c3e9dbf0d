use soroban_sdk::testutils::Events as _;
use soroban_sdk::{Event as _, InvokeError};

use super::fixture::{Call, Fixture, AMOUNTS, TOTAL};
use crate::events::Settled;
use crate::{Cause, Outcome, Status};

/// The asset contract's `BalanceDeauthorized` error.
const BALANCE_DEAUTHORIZED: InvokeError = InvokeError::Contract(11);

fn assert_settlement(call: Call, outcome: Outcome, cause: Cause) {
    let fixture = Fixture::allowing(call);
    let Fixture {
        env,
        contract,
        terms,
        ..
    } = &fixture;
    let amount = AMOUNTS[0];

    fixture.invoke(call, 0).unwrap();

    let event = Settled {
        index: 0,
        amount,
        outcome,
        cause,
    };
    assert_eq!(
        env.events().all().filter_by_contract(contract),
        [event.to_xdr(env, contract)]
    );
    let balances =
        [&terms.client, &terms.provider, contract].map(|address| fixture.get_balance(address));
    let expected = match outcome {
        Outcome::Release => (Status::Released, [0, amount, TOTAL - amount]),
        Outcome::Refund => (Status::Refunded, [amount, 0, TOTAL - amount]),
    };
    assert_eq!((fixture.get_status(0), balances), expected);
}

#[test]
fn approval_pays_the_provider() {
    assert_settlement(Call::Approve, Outcome::Release, Cause::Approval);
}

#[test]
fn auto_release_pays_the_provider() {
    assert_settlement(Call::Release, Outcome::Release, Cause::AutoRelease);
}

#[test]
fn resolution_pays_the_party_that_the_outcome_names() {
    for outcome in [Outcome::Release, Outcome::Refund] {
        assert_settlement(Call::Resolve(outcome), outcome, Cause::Resolution);
    }
}

#[test]
fn refund_pays_the_client() {
    assert_settlement(Call::Refund, Outcome::Refund, Cause::ProviderRefund);
}

#[test]
fn reclaim_pays_the_client() {
    assert_settlement(Call::Reclaim, Outcome::Refund, Cause::Reclaim);
}

fn create_with_deauthorized_provider() -> Fixture {
    let fixture = Fixture::allowing(Call::Approve);
    fixture
        .issuer()
        .set_authorized(&fixture.terms.provider, &false);
    fixture
}

#[test]
fn a_payout_that_cannot_be_received_reverts() {
    let fixture = create_with_deauthorized_provider();

    assert_eq!(
        fixture.try_invoke(Call::Approve, 0),
        Err(Err(BALANCE_DEAUTHORIZED))
    );

    assert_eq!(fixture.get_status(0), Status::Delivered);
    assert_eq!(fixture.get_balance(&fixture.contract), TOTAL);
}

#[test]
fn a_reverted_payout_can_be_repeated() {
    let fixture = create_with_deauthorized_provider();
    assert!(fixture.try_invoke(Call::Approve, 0).is_err());
    fixture
        .issuer()
        .set_authorized(&fixture.terms.provider, &true);

    fixture.invoke(Call::Approve, 0).unwrap();

    assert_eq!(fixture.get_balance(&fixture.terms.provider), AMOUNTS[0]);
}

#[test]
fn a_reverted_payout_blocks_no_other_milestone() {
    let fixture = create_with_deauthorized_provider();
    assert!(fixture.try_invoke(Call::Approve, 0).is_err());

    fixture.invoke(Call::Refund, 1).unwrap();

    assert_eq!(fixture.get_balance(&fixture.terms.client), AMOUNTS[1]);
}

#[test]
fn a_surplus_balance_does_not_change_a_payout() {
    let fixture = Fixture::allowing(Call::Approve);
    fixture.issuer().mint(&fixture.contract, &500);

    fixture.invoke(Call::Approve, 0).unwrap();

    assert_eq!(fixture.get_balance(&fixture.terms.provider), AMOUNTS[0]);
}
