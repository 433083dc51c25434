"""Reads vocabulary.toml."""

import tomllib
from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class Label:
    name: str
    phrases: list[str]
    countable: bool = False


_FILE = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))

LABELS = [Label(name, **fields) for name, fields in _FILE["labels"].items()]
NAMES = [label.name for label in LABELS]
DISTRACTORS: list[str] = _FILE["distractors"]
