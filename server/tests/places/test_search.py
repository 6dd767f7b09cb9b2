import pytest

NAMES = ["Cala d’Or", "Göcek", "Kızılada", "100% Bay", "100 Palms", "Vathi Marina", "Πόρος"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("cala d'or", ["Cala d’Or"]),
        ("CALA DOR", ["Cala d’Or"]),
        ("gocek", ["Göcek"]),
        ("kizilada", ["Kızılada"]),
        ("poros", ["Πόρος"]),
        ("marina vathi", ["Vathi Marina"]),
        ("100%", ["100% Bay"]),
        ("%", []),
        ("_", []),
        ("'", []),
        ("kizlada", ["Kızılada"]),
        ("vathy marina", ["Vathi Marina"]),
    ],
)
def test_search_matches_names(factory, list_names, text, expected):
    for name in NAMES:
        factory.create_place(name=name)

    assert list_names(q=text) == expected


def test_exact_name_ranks_above_word_prefix_above_substring(factory, list_names):
    factory.create_place(name="Sporos", favourite_count=9)
    factory.create_place(name="Nea Poros Bay", favourite_count=5)
    factory.create_place(name="Poros")

    assert list_names(q="poros") == ["Poros", "Nea Poros Bay", "Sporos"]


def test_renamed_place_is_found_by_its_new_name(factory, patch_place, list_names):
    patch_place(factory.create_place(name="Unnamed").id, name="Kapali Cove")

    assert list_names(q="kapali") == ["Kapali Cove"]
