use soroban_sdk::contracterror;

/// Codes start at 100 because a failed transfer aborts with the asset contract's code (2 to 15).
#[contracterror]
#[derive(Clone, Copy, Debug, Eq, PartialEq)]
#[repr(u32)]
pub enum Error {
    InvalidMilestoneCount = 100,
    InvalidAmount = 101,
    InvalidReviewDays = 102,
    DeadlinesNotAscending = 103,
    FirstDeadlinePassed = 104,
    PartiesNotDistinct = 105,
    NegativeOperatorFee = 106,
    MilestoneNotFound = 110,
    InvalidStatus = 111,
    NotAParty = 112,
    GracePeriodEnded = 113,
    GracePeriodNotEnded = 114,
    ReviewEnded = 115,
    ReviewNotEnded = 116,
    AutoReleaseDisabled = 117,
}

pub fn ensure(condition: bool, error: Error) -> Result<(), Error> {
    if condition {
        Ok(())
    } else {
        Err(error)
    }
}
