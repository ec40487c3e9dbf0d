use soroban_sdk::testutils::Events as _;
use soroban_sdk::{BytesN, Event as _};

use super::fixture::{Call, Fixture, ALL_CALLS, DAY, EVIDENCE_HASH, REVIEW_ENDS_AT, START_TIME};
use crate::events::{Delivered, Disputed};
use crate::{Error, Outcome, Status};

const AFTER_ALL_PERIODS: u64 = START_TIME + 100 * DAY;
const RESOLVE_RELEASE: Call = Call::Resolve(Outcome::Release);
const RESOLVE_REFUND: Call = Call::Resolve(Outcome::Refund);

/// Asserts that each call fails with `InvalidStatus` both before and after every time boundary.
fn assert_refused(status: Status, calls: &[Call]) {
    let fixture = Fixture::with_status(status, true);
    for timestamp in [START_TIME, AFTER_ALL_PERIODS] {
        fixture.set_time(timestamp);
        for call in calls {
            assert_eq!(
                fixture.invoke(*call, 0),
                Err(Error::InvalidStatus),
                "{call:?} at {timestamp}"
            );
        }
    }
}

#[test]
fn pending_refuses_release_dispute_and_resolution() {
    let calls = [
        Call::Release,
        Call::DisputeAsClient,
        Call::DisputeAsProvider,
        RESOLVE_RELEASE,
        RESOLVE_REFUND,
    ];
    assert_refused(Status::Pending, &calls);
}

#[test]
fn delivered_refuses_a_second_delivery_and_reclaim() {
    assert_refused(Status::Delivered, &[Call::RecordDelivery, Call::Reclaim]);
}

#[test]
fn delivered_with_auto_release_refuses_resolution() {
    assert_refused(Status::Delivered, &[RESOLVE_RELEASE, RESOLVE_REFUND]);
}

#[test]
fn disputed_refuses_delivery_release_reclaim_and_a_second_dispute() {
    let calls = [
        Call::RecordDelivery,
        Call::Release,
        Call::Reclaim,
        Call::DisputeAsClient,
        Call::DisputeAsProvider,
    ];
    assert_refused(Status::Disputed, &calls);
}

#[test]
fn released_refuses_every_call() {
    assert_refused(Status::Released, &ALL_CALLS);
}

#[test]
fn refunded_refuses_every_call() {
    assert_refused(Status::Refunded, &ALL_CALLS);
}

#[test]
fn release_is_refused_with_auto_release_off() {
    let fixture = Fixture::with_status(Status::Delivered, false);
    fixture.set_time(REVIEW_ENDS_AT);

    assert_eq!(
        fixture.invoke(Call::Release, 0),
        Err(Error::AutoReleaseDisabled)
    );
}

#[test]
fn every_call_refuses_an_index_out_of_range() {
    let fixture = Fixture::with_status(Status::Pending, true);

    for call in ALL_CALLS {
        assert_eq!(
            fixture.invoke(call, 3),
            Err(Error::MilestoneNotFound),
            "{call:?}"
        );
    }
}

#[test]
fn the_client_can_approve_a_delivered_or_disputed_milestone_after_the_review() {
    for status in [Status::Delivered, Status::Disputed] {
        let fixture = Fixture::with_status(status, false);
        fixture.set_time(AFTER_ALL_PERIODS);

        assert_eq!(fixture.invoke(Call::Approve, 0), Ok(()), "{status:?}");
    }
}

#[test]
fn the_provider_can_refund_any_unsettled_milestone() {
    for status in [Status::Pending, Status::Delivered, Status::Disputed] {
        let fixture = Fixture::with_status(status, true);

        assert_eq!(fixture.invoke(Call::Refund, 0), Ok(()), "{status:?}");
    }
}

#[test]
fn a_dispute_does_not_block_other_milestones() {
    let fixture = Fixture::with_status(Status::Disputed, true);

    fixture.invoke(Call::RecordDelivery, 2).unwrap();
    fixture.invoke(Call::Approve, 2).unwrap();

    let statuses = [0, 1, 2].map(|index| fixture.get_status(index));
    assert_eq!(
        statuses,
        [Status::Disputed, Status::Pending, Status::Released]
    );
}

#[test]
fn delivery_stores_its_time() {
    let fixture = Fixture::with_status(Status::Pending, true);
    fixture.set_time(START_TIME + 5);

    fixture.invoke(Call::RecordDelivery, 1).unwrap();

    let milestone = fixture.escrow().get_escrow().milestones.get_unchecked(1);
    assert_eq!(
        (milestone.status, milestone.delivered_at),
        (Status::Delivered, START_TIME + 5)
    );
}

#[test]
fn delivery_emits_the_evidence_hash() {
    let fixture = Fixture::allowing(Call::RecordDelivery);
    let Fixture { env, contract, .. } = &fixture;

    fixture.invoke(Call::RecordDelivery, 1).unwrap();

    let expected = Delivered {
        index: 1,
        evidence_hash: BytesN::from_array(env, &EVIDENCE_HASH),
    };
    assert_eq!(env.events().all(), [expected.to_xdr(env, contract)]);
}

#[test]
fn dispute_emits_the_party_and_the_evidence_hash() {
    let fixture = Fixture::allowing(Call::DisputeAsProvider);
    let Fixture { env, contract, .. } = &fixture;

    fixture.invoke(Call::DisputeAsProvider, 0).unwrap();

    let expected = Disputed {
        index: 0,
        party: fixture.terms.provider.clone(),
        evidence_hash: BytesN::from_array(env, &EVIDENCE_HASH),
    };
    assert_eq!(env.events().all(), [expected.to_xdr(env, contract)]);
}
