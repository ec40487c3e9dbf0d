use super::fixture::{
    Call, Fixture, DAY, DEADLINES, DELIVERY_ENDS_AT, GRACE_PERIOD, REVIEW_ENDS_AT,
};
use crate::{Error, Outcome, Status};

/// Invokes `call` on three separate escrows, at `boundary` − 1, `boundary` and `boundary` + 1.
fn invoke_around(
    boundary: u64,
    call: Call,
    create_fixture: impl Fn() -> Fixture,
) -> [Result<(), Error>; 3] {
    [boundary - 1, boundary, boundary + 1].map(|timestamp| {
        let fixture = create_fixture();
        fixture.set_time(timestamp);
        fixture.invoke(call, 0)
    })
}

fn create_pending() -> Fixture {
    Fixture::with_status(Status::Pending, true)
}

fn create_delivered() -> Fixture {
    Fixture::with_status(Status::Delivered, true)
}

#[test]
fn delivery_is_refused_from_the_end_of_the_grace_period() {
    let results = invoke_around(DELIVERY_ENDS_AT, Call::RecordDelivery, create_pending);

    let refusal = Err(Error::GracePeriodEnded);
    assert_eq!(results, [Ok(()), refusal, refusal]);
}

#[test]
fn delivery_is_allowed_across_the_deadline() {
    let results = invoke_around(DEADLINES[0], Call::RecordDelivery, create_pending);

    assert_eq!(results, [Ok(()); 3]);
}

#[test]
fn reclaim_is_allowed_from_the_end_of_the_grace_period() {
    let results = invoke_around(DELIVERY_ENDS_AT, Call::Reclaim, create_pending);

    assert_eq!(results, [Err(Error::GracePeriodNotEnded), Ok(()), Ok(())]);
}

#[test]
fn approval_without_a_delivery_is_allowed_from_the_end_of_the_grace_period() {
    let results = invoke_around(DELIVERY_ENDS_AT, Call::Approve, create_pending);

    assert_eq!(results, [Err(Error::GracePeriodNotEnded), Ok(()), Ok(())]);
}

#[test]
fn dispute_is_refused_from_the_end_of_the_review() {
    for call in [Call::DisputeAsClient, Call::DisputeAsProvider] {
        let results = invoke_around(REVIEW_ENDS_AT, call, create_delivered);

        let refusal = Err(Error::ReviewEnded);
        assert_eq!(results, [Ok(()), refusal, refusal]);
    }
}

#[test]
fn release_is_allowed_from_the_end_of_the_review() {
    let results = invoke_around(REVIEW_ENDS_AT, Call::Release, create_delivered);

    assert_eq!(results, [Err(Error::ReviewNotEnded), Ok(()), Ok(())]);
}

#[test]
fn an_unanswered_delivery_is_resolvable_one_grace_period_after_the_review() {
    for outcome in [Outcome::Release, Outcome::Refund] {
        let results = invoke_around(
            REVIEW_ENDS_AT + GRACE_PERIOD,
            Call::Resolve(outcome),
            || Fixture::with_status(Status::Delivered, false),
        );

        assert_eq!(results, [Err(Error::GracePeriodNotEnded), Ok(()), Ok(())]);
    }
}

#[test]
fn a_delivery_one_minute_before_the_deadline_gets_the_full_review_period() {
    let delivered_at = DEADLINES[0] - 60;

    let results = invoke_around(delivered_at + 3 * DAY, Call::DisputeAsClient, || {
        let fixture = create_pending();
        fixture.set_time(delivered_at);
        fixture.invoke(Call::RecordDelivery, 0).unwrap();
        fixture
    });

    let refusal = Err(Error::ReviewEnded);
    assert_eq!(results, [Ok(()), refusal, refusal]);
}

#[test]
fn each_milestone_has_its_own_deadline() {
    let fixture = Fixture::allowing(Call::Reclaim);

    assert_eq!(
        fixture.invoke(Call::Reclaim, 1),
        Err(Error::GracePeriodNotEnded)
    );
}
