"""Rebuilds the site labeller from SigLIP 2 and a labelled folder of photos."""

import argparse
import hashlib
import json
import logging
import math
from pathlib import Path

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor

from compatibility import check_oldest_runtime
from encoder import Encoder, quantise_encoder
from evidence import Evidence, Matcher, build_matcher
from figures import count_errors, figures
from graph import Graph
from photos import Photos, read_photos
from runtime import run
from scorer import cross_validate, fit_scorer
from siglip import SIZE, Siglip
from vocabulary import LABELS, NAMES

_ASSETS = Path(__file__).resolve().parents[2] / "assets" / "model"
_MOST_BYTES = 50_000_000
_CHECKED_PHOTOS = 60

log = logging.getLogger("model")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("folder", type=Path, help="images beside a labels.jsonl")
    parser.add_argument("--out", type=Path, default=_ASSETS, help="default: assets/model")
    parser.add_argument(
        "--oldest-python", type=Path, required=True, help="a Python with TensorFlow 2.17"
    )
    arguments = parser.parse_args()
    logging.basicConfig(format="%(asctime)s %(message)s")
    log.setLevel(logging.INFO)

    photos = read_photos(arguments.folder, NAMES)
    siglip = Siglip()
    # Rounding fits its sample images too well, so the scorer must be fitted on other views.
    crops = photos.cropped(SIZE)
    encoder = quantise_encoder(siglip, crops)
    matcher = build_matcher(siglip, encode(encoder, crops))

    log.info("Fitting the scorer")
    whole = photos.whole(SIZE)
    views = [gather(encoder, matcher, images) for images in (whole, photos.altered(SIZE))]
    model, counted = assemble(encoder, matcher, views, photos)
    if len(model) > _MOST_BYTES:
        raise SystemExit(f"The model has {len(model)} bytes; the limit is {_MOST_BYTES}.")
    check_oldest_runtime(arguments.oldest_python, model, whole[:_CHECKED_PHOTOS])
    save(arguments.out, model, counted)


def encode(encoder: Encoder, images: NDArray[np.uint8]) -> Tensor:
    graph = Graph()
    pixels = graph.pixels(SIZE)
    return torch.from_numpy(run(graph.serialise(pixels, encoder.write(graph, pixels)), images))


def gather(encoder: Encoder, matcher: Matcher, images: NDArray[np.uint8]) -> Evidence[Tensor]:
    """Runs the very ops that ship, so that the scorer is fitted to their rounding too."""
    graph = Graph()
    pixels = graph.pixels(SIZE)
    nodes = matcher.write(graph, encoder.write(graph, pixels))
    sizes = [math.prod(node.shape) for node in nodes]
    flat = [graph.reshape(node, 1, size) for node, size in zip(nodes, sizes, strict=True)]
    output = run(graph.serialise(pixels, graph.concatenate(flat, 1)), images)
    tables = torch.from_numpy(output).split(sizes, 1)
    return Evidence(
        *(x.unflatten(1, node.shape[1:]) for x, node in zip(tables, nodes, strict=True))
    )


def assemble(
    encoder: Encoder, matcher: Matcher, views: list[Evidence[Tensor]], photos: Photos
) -> tuple[bytes, NDArray[np.bool_]]:
    """The finished model, and the labels whose count beats saying 1 in cross-validation."""
    answers = cross_validate(views, photos)
    error, error_of_one = count_errors(answers, photos)
    counted = (error < error_of_one) & [label.countable for label in LABELS]
    answers[:, 1, ~counted] = 1
    for name, value in figures(answers, photos).items():
        log.info("Cross-validated %s: %.3f", name, value)

    scorer = fit_scorer(views, photos, np.ones(len(photos.paths), np.bool_))
    graph = Graph()
    pixels = graph.pixels(SIZE)
    evidence = matcher.write(graph, encoder.write(graph, pixels))
    return graph.serialise(pixels, scorer.write(graph, evidence, counted)), counted


def save(folder: Path, model: bytes, counted: NDArray[np.bool_]) -> None:
    description = {
        "version": hashlib.sha256(model).hexdigest()[:12],
        "inputWidth": SIZE,
        "inputHeight": SIZE,
        "labels": [
            {"name": name, "counted": bool(flag)} for name, flag in zip(NAMES, counted, strict=True)
        ],
    }
    folder.mkdir(parents=True, exist_ok=True)
    (folder / "site-labeller.tflite").write_bytes(model)
    (folder / "site-labeller.json").write_text(json.dumps(description, indent=2) + "\n")
    log.info("Wrote version %s, %d bytes, to %s", description["version"], len(model), folder)


if __name__ == "__main__":
    main()
