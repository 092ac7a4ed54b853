"""The card form and its result page, which the in-app browser opens."""
