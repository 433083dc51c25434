"""Runs FOLDER/model.tflite on FOLDER/images.npy with TensorFlow 2.17, in its own environment."""

import sys
from pathlib import Path

import numpy as np
import tensorflow as tf
from numpy.typing import NDArray


def answer(folder: Path, resolver: object) -> NDArray[np.float32]:
    interpreter = tf.lite.Interpreter(
        str(folder / "model.tflite"), experimental_op_resolver_type=resolver
    )
    interpreter.allocate_tensors()
    outputs = []
    for image in np.load(folder / "images.npy"):
        interpreter.set_tensor(interpreter.get_input_details()[0]["index"], image[None])
        interpreter.invoke()
        outputs.append(interpreter.get_tensor(interpreter.get_output_details()[0]["index"]))
    return np.concatenate(outputs)


def main() -> None:
    if not tf.__version__.startswith("2.17."):
        raise SystemExit(f"This check needs TensorFlow 2.17, not {tf.__version__}.")
    folder = Path(sys.argv[1])
    resolvers = tf.lite.experimental.OpResolverType
    # Whether XNNPACK is on depends on how the phone's library was built, so try both.
    np.savez(
        folder / "answers.npz",
        xnnpack=answer(folder, resolvers.BUILTIN),
        plain=answer(folder, resolvers.BUILTIN_WITHOUT_DEFAULT_DELEGATES),
    )


if __name__ == "__main__":
    main()
