from hypothesis import given
from hypothesis import strategies as st

from zadza.passes.token_format import MalformedTokenError, decode_token

BASE32_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ234567"
UNRELATED_PUBLIC_KEY = bytes.fromhex(
    "d75a980182b10ab7d54bfed3c964073a0ee172f3daa62325af021a68f707511a"
)

token_shaped_text = st.one_of(
    st.text(BASE32_ALPHABET, min_size=174, max_size=174).map(lambda text: f"ZDAE{text}"),
    st.text(min_size=176, max_size=176).map(lambda text: f"ZD{text}"),
)


@given(st.one_of(st.text(), token_shaped_text))
def test_arbitrary_text_is_malformed_or_unsigned(text):
    try:
        is_accepted = decode_token(text).is_signed_by(UNRELATED_PUBLIC_KEY)
    except MalformedTokenError:
        is_accepted = False

    assert not is_accepted
