use soroban_sdk::testutils::{Address as _, MockAuth, MockAuthInvoke};
use soroban_sdk::{Address, BytesN, InvokeError};

use super::fixture::{Call, Fixture, EVIDENCE_HASH};
use crate::{Error, Outcome};

#[derive(Clone, Copy, Debug, PartialEq)]
enum Signer {
    Client,
    Provider,
    Arbiter,
    FeeRecipient,
}

fn authorize_call(fixture: &Fixture, address: &Address, call: Call, index: u32) {
    let (fn_name, args) = fixture.encode_call(call, index);
    let invoke = &MockAuthInvoke {
        contract: &fixture.contract,
        fn_name,
        args,
        sub_invokes: &[],
    };
    fixture.env.mock_auths(&[MockAuth { address, invoke }]);
}

fn assert_only_signer(call: Call, expected_signer: Signer) {
    for signer in [
        Signer::Client,
        Signer::Provider,
        Signer::Arbiter,
        Signer::FeeRecipient,
    ] {
        let fixture = Fixture::allowing(call);
        let address = match signer {
            Signer::Client => &fixture.terms.client,
            Signer::Provider => &fixture.terms.provider,
            Signer::Arbiter => &fixture.terms.arbiter,
            Signer::FeeRecipient => &fixture.fee_recipient,
        };
        authorize_call(&fixture, address, call, 0);

        let expected = if signer == expected_signer {
            Ok(())
        } else {
            Err(Err(InvokeError::Abort))
        };
        assert_eq!(fixture.try_invoke(call, 0), expected, "signer: {signer:?}");
    }
}

#[test]
fn only_the_provider_records_a_delivery() {
    assert_only_signer(Call::RecordDelivery, Signer::Provider);
}

#[test]
fn only_the_client_approves() {
    assert_only_signer(Call::Approve, Signer::Client);
}

#[test]
fn only_the_named_party_opens_a_dispute() {
    assert_only_signer(Call::DisputeAsClient, Signer::Client);
    assert_only_signer(Call::DisputeAsProvider, Signer::Provider);
}

#[test]
fn only_the_arbiter_resolves() {
    assert_only_signer(Call::Resolve(Outcome::Release), Signer::Arbiter);
    assert_only_signer(Call::Resolve(Outcome::Refund), Signer::Arbiter);
}

#[test]
fn only_the_provider_refunds() {
    assert_only_signer(Call::Refund, Signer::Provider);
}

#[test]
fn only_the_client_reclaims() {
    assert_only_signer(Call::Reclaim, Signer::Client);
}

#[test]
fn release_needs_no_signer() {
    let fixture = Fixture::allowing(Call::Release);
    fixture.env.mock_auths(&[]);

    assert_eq!(fixture.invoke(Call::Release, 0), Ok(()));
}

#[test]
fn a_signer_who_is_not_a_party_cannot_open_a_dispute() {
    let fixture = Fixture::allowing(Call::DisputeAsClient);
    let hash = BytesN::from_array(&fixture.env, &EVIDENCE_HASH);

    for signer in [
        fixture.terms.arbiter.clone(),
        Address::generate(&fixture.env),
    ] {
        let result = fixture.escrow().try_open_dispute(&0, &signer, &hash);
        assert_eq!(result, Err(Ok(Error::NotAParty)));
    }
}

#[test]
fn a_signature_for_one_milestone_does_not_authorize_another() {
    let fixture = Fixture::allowing(Call::Refund);
    authorize_call(&fixture, &fixture.terms.provider, Call::Refund, 0);

    assert_eq!(
        fixture.try_invoke(Call::Refund, 1),
        Err(Err(InvokeError::Abort))
    );
}
