"""Runs a .tflite with one input and one output."""

import numpy as np
import torch
from ai_edge_litert.interpreter import Interpreter
from numpy.typing import NDArray


def run(model: bytes, images: NDArray[np.uint8]) -> NDArray[np.float32]:
    interpreter = Interpreter(model_content=model, num_threads=torch.get_num_threads())
    interpreter.allocate_tensors()
    source = interpreter.get_input_details()[0]["index"]
    result = interpreter.get_output_details()[0]["index"]
    outputs = []
    for image in images:
        interpreter.set_tensor(source, image[None])
        interpreter.invoke()
        outputs.append(interpreter.get_tensor(result))
    return np.concatenate(outputs)
