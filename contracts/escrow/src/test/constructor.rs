use soroban_sdk::testutils::Events as _;
use soroban_sdk::{Event as _, Vec};

use super::fixture::{Call, Fixture, DEADLINES, OPERATOR_FEE, START_TIME, TOTAL};
use super::std::panic::{catch_unwind, AssertUnwindSafe};
use super::std::{format, string::String};
use crate::events::Funded;
use crate::{Error, MilestoneTerms, Status};

/// The asset contract's `Balance` error.
const INSUFFICIENT_BALANCE_CODE: u32 = 10;

/// Takes (amount, deadline) pairs.
fn create_with_milestones(milestones: &[(i128, u64)]) -> Fixture {
    let mut fixture = Fixture::unfunded();
    fixture.terms.milestones = Vec::new(&fixture.env);
    for &(amount, deadline) in milestones {
        fixture
            .terms
            .milestones
            .push_back(MilestoneTerms { amount, deadline });
    }
    fixture
}

/// The SDK has no fallible way to register a contract, so this reads the code from the panic message.
fn assert_deployment_fails(fixture: &Fixture, expected_code: u32) {
    let panic = catch_unwind(AssertUnwindSafe(|| fixture.deploy_contract())).unwrap_err();
    let message = panic.downcast_ref::<String>().unwrap();
    assert!(
        message.contains(&format!("Error(Contract, #{expected_code})")),
        "{message}"
    );
}

#[test]
fn locks_the_total_and_pays_the_operator_fee() {
    let fixture = Fixture::unfunded();

    fixture.deploy_contract();

    let holders = [
        &fixture.terms.client,
        &fixture.contract,
        &fixture.fee_recipient,
    ];
    assert_eq!(
        holders.map(|address| fixture.get_balance(address)),
        [0, TOTAL, OPERATOR_FEE]
    );
}

#[test]
fn requires_one_authorization_from_the_client() {
    let fixture = Fixture::unfunded();

    fixture.deploy_contract();

    let authorizations = fixture.env.auths();
    assert_eq!(authorizations.len(), 1);
    assert_eq!(authorizations[0].0, fixture.terms.client);
}

#[test]
fn emits_the_total() {
    let fixture = Fixture::unfunded();
    let Fixture { env, contract, .. } = &fixture;

    fixture.deploy_contract();

    let expected = Funded { total: TOTAL }.to_xdr(env, contract);
    assert_eq!(env.events().all().filter_by_contract(contract), [expected]);
}

#[test]
fn a_zero_fee_adds_no_transfer() {
    let mut fixture = Fixture::unfunded();
    fixture.operator_fee = 0;

    fixture.deploy_contract();

    let transfers = fixture
        .env
        .events()
        .all()
        .filter_by_contract(&fixture.terms.token);
    assert_eq!(transfers.events().len(), 1);
}

#[test]
fn rejects_a_negative_fee() {
    let mut fixture = Fixture::unfunded();
    fixture.operator_fee = -1;

    assert_deployment_fails(&fixture, Error::NegativeOperatorFee as u32);
}

#[test]
fn rejects_a_client_who_cannot_pay_the_total_plus_the_fee() {
    let mut fixture = Fixture::unfunded();
    fixture.operator_fee = OPERATOR_FEE + 1;

    assert_deployment_fails(&fixture, INSUFFICIENT_BALANCE_CODE);
}

#[test]
fn accepts_1_to_20_milestones_with_equal_deadlines() {
    for milestones in [&[(1, DEADLINES[0]); 1][..], &[(1, DEADLINES[0]); 20]] {
        let fixture = create_with_milestones(milestones);

        fixture.deploy_contract();

        assert_eq!(
            fixture.get_balance(&fixture.contract),
            milestones.len() as i128
        );
    }
}

#[test]
fn rejects_0_and_21_milestones() {
    for milestones in [&[][..], &[(1, DEADLINES[0]); 21]] {
        assert_deployment_fails(
            &create_with_milestones(milestones),
            Error::InvalidMilestoneCount as u32,
        );
    }
}

#[test]
fn rejects_an_amount_that_is_not_a_positive_int64() {
    for amount in [0, -1, i128::from(i64::MAX) + 1] {
        let fixture = create_with_milestones(&[(5, DEADLINES[0]), (amount, DEADLINES[1])]);

        assert_deployment_fails(&fixture, Error::InvalidAmount as u32);
    }
}

#[test]
fn rejects_descending_deadlines() {
    let fixture = create_with_milestones(&[(1, DEADLINES[0]), (1, DEADLINES[0] - 1)]);

    assert_deployment_fails(&fixture, Error::DeadlinesNotAscending as u32);
}

#[test]
fn accepts_funding_one_second_before_the_first_deadline() {
    let fixture = Fixture::unfunded();
    fixture.set_time(DEADLINES[0] - 1);

    fixture.deploy_contract();

    assert_eq!(fixture.get_status(0), Status::Pending);
}

#[test]
fn rejects_funding_from_the_first_deadline() {
    for timestamp in [DEADLINES[0], DEADLINES[0] + 1] {
        let fixture = Fixture::unfunded();
        fixture.set_time(timestamp);

        assert_deployment_fails(&fixture, Error::FirstDeadlinePassed as u32);
    }
}

#[test]
fn the_largest_deadline_does_not_overflow() {
    let fixture = create_with_milestones(&[(1, START_TIME + 1), (1, u64::MAX)]);
    fixture.deploy_contract();

    assert_eq!(fixture.invoke(Call::RecordDelivery, 1), Ok(()));
}

#[test]
fn accepts_1_to_30_review_days() {
    for review_days in [1, 30] {
        let mut fixture = Fixture::unfunded();
        fixture.terms.review_days = review_days;

        fixture.deploy_contract();

        assert_eq!(fixture.escrow().get_escrow().review_days, review_days);
    }
}

#[test]
fn rejects_0_and_31_review_days() {
    for review_days in [0, 31] {
        let mut fixture = Fixture::unfunded();
        fixture.terms.review_days = review_days;

        assert_deployment_fails(&fixture, Error::InvalidReviewDays as u32);
    }
}

#[test]
fn rejects_one_address_in_two_roles() {
    let mut fixtures = [(); 3].map(|()| Fixture::unfunded());
    fixtures[0].terms.provider = fixtures[0].terms.client.clone();
    fixtures[1].terms.arbiter = fixtures[1].terms.client.clone();
    fixtures[2].terms.arbiter = fixtures[2].terms.provider.clone();

    for fixture in &fixtures {
        assert_deployment_fails(fixture, Error::PartiesNotDistinct as u32);
    }
}
